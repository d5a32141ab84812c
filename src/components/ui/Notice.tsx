import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/hooks/use-theme';
import { RADIUS, SPACING } from '@/theme/metrics';

import { AppText } from './AppText';
import { Icon } from './Icon';

interface NoticeProps {
  message: string;
  isWarning?: boolean;
  /** A control shown under the message. */
  children?: ReactNode;
}

export function Notice({ message, isWarning = false, children }: NoticeProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.notice, isWarning && styles.warning]}>
      <Icon name={isWarning ? 'error-outline' : 'info-outline'} color={isWarning ? 'danger' : 'accent'} />
      <View style={styles.content}>
        <AppText>{message}</AppText>
        {children}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  notice: {
    flexDirection: 'row',
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADIUS.field,
    backgroundColor: colors.selected,
  },
  warning: { backgroundColor: colors.dangerTint },
  content: { flex: 1, alignItems: 'flex-start', gap: SPACING.sm },
}));
