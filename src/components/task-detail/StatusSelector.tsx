import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { RowLayout } from '@/components/tasks/row-layout';
import { STATUS_ICONS } from '@/components/tasks/status-icons';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { TASK_STATUSES, type TaskStatus } from '@/domain/schemas';
import { useAppState, useDictionary } from '@/hooks/use-app-store';
import { createThemedStyles, useTheme } from '@/hooks/use-theme';
import { STATUS_TINT_OPACITY, withOpacity } from '@/theme/colors';
import { BORDER_WIDTH, ICON_SIZE, RADIUS, SPACING, TOUCH_TARGET_SIZE } from '@/theme/metrics';

const MIN_OPTION_WIDTH = 80;

interface StatusSelectorProps {
  status: TaskStatus;
  layout: RowLayout;
  onChange: (status: TaskStatus) => void;
}

export function StatusSelector({ status, layout, onChange }: StatusSelectorProps): ReactElement {
  const strings = useDictionary();
  const styles = useStyles();
  const { colors } = useTheme();
  // In a narrow detail the English labels need the whole width.
  const hasIcons = useAppState((state) => state.settings.language === 'ja') || layout.hasBadgeLabel;
  const selectedStyle = {
    borderColor: colors[status],
    backgroundColor: withOpacity(colors[status], STATUS_TINT_OPACITY),
  };
  return (
    <View role="radiogroup" aria-label={strings.tasks.status} style={styles.options}>
      {TASK_STATUSES.map((option) => (
        <Touchable
          key={option}
          role="radio"
          aria-label={strings.statuses[option]}
          aria-checked={option === status}
          onPress={() => onChange(option)}
          style={[styles.option, { minWidth: MIN_OPTION_WIDTH * layout.scale }, option === status && selectedStyle]}
        >
          {hasIcons && <Icon name={STATUS_ICONS[option]} size={ICON_SIZE.sm} color={option} />}
          <AppText variant="strongCaption" isScaleLimited>
            {strings.statuses[option]}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
  option: {
    flex: 1,
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.pill,
    borderWidth: BORDER_WIDTH.medium,
    borderColor: 'transparent',
    backgroundColor: colors.nested,
  },
}));
