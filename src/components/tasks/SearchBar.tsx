import { type ReactElement, useEffect, useRef } from 'react';
import { type TextInput, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { AppTextInput } from '@/components/ui/AppTextInput';
import { Icon, type IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Menu } from '@/components/ui/Menu';
import { Touchable } from '@/components/ui/Touchable';
import { TASK_STATUSES } from '@/domain/schemas';
import type { StatusFilter, TaskFilter } from '@/domain/task-filter';
import { useDictionary } from '@/hooks/use-app-store';
import { useOpenOverlay } from '@/hooks/use-overlay';
import { createThemedStyles } from '@/hooks/use-theme';
import { BORDER_WIDTH, RADIUS, SPACING, TOUCH_TARGET_SIZE } from '@/theme/metrics';
import { MAX_FONT_SCALE } from '@/theme/typography';

import { STATUS_ICONS } from './status-icons';

const STATUS_FILTERS: StatusFilter[] = ['all', ...TASK_STATUSES, 'overdue'];
const FILTER_ICONS: Record<StatusFilter, IconName> = { all: 'filter-list', ...STATUS_ICONS, overdue: 'error' };

interface SearchBarProps {
  filter: TaskFilter;
  onChange: (filter: TaskFilter) => void;
  autoFocus: boolean;
  onFocus: () => void;
}

export function SearchBar({ filter, onChange, autoFocus, onFocus }: SearchBarProps): ReactElement {
  const strings = useDictionary();
  const styles = useStyles();
  const openOverlay = useOpenOverlay();
  const inputRef = useRef<TextInput>(null);
  const filterButtonRef = useRef<View>(null);
  const labels: Record<StatusFilter, string> = {
    all: strings.tasks.allStatuses,
    ...strings.statuses,
    overdue: strings.common.overdue,
  };
  const isStatusFiltered = filter.status !== 'all';

  useEffect(() => {
    if (filter.query === '') inputRef.current?.clear();
  }, [filter.query]);

  function openFilterMenu(): void {
    const items = STATUS_FILTERS.map((status) => ({
      label: labels[status],
      icon: FILTER_ICONS[status],
      isSelected: status === filter.status,
      onPress: () => onChange({ ...filter, status }),
    }));
    openOverlay(Menu, { title: strings.tasks.status, items, anchorRef: filterButtonRef });
  }

  return (
    <View style={styles.bar}>
      <View style={[styles.box, styles.searchBox]}>
        <Icon name="search" />
        <AppTextInput
          ref={inputRef}
          aria-label={strings.tasks.search}
          placeholder={strings.tasks.search}
          text={filter.query}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          onChangeText={(query) => onChange({ ...filter, query })}
          onFocus={onFocus}
          autoFocus={autoFocus}
          autoCapitalize="none"
          returnKeyType="search"
          style={styles.input}
        />
        {filter.query !== '' && (
          <IconButton
            icon="close"
            label={strings.tasks.clearSearch}
            onPress={() => onChange({ ...filter, query: '' })}
          />
        )}
      </View>
      <Touchable
        ref={filterButtonRef}
        aria-label={strings.tasks.filter(labels[filter.status])}
        onPress={openFilterMenu}
        style={[styles.box, isStatusFiltered && styles.activeBox]}
      >
        <Icon name="filter-list" color={isStatusFiltered ? 'onAction' : 'text'} />
        <AppText variant="tab" color={isStatusFiltered ? 'onAction' : 'text'}>
          {labels[filter.status]}
        </AppText>
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: { flexDirection: 'row', gap: SPACING.sm },
  box: {
    height: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.field,
    borderWidth: BORDER_WIDTH.thin,
    borderColor: colors.border,
    backgroundColor: colors.translucent,
  },
  searchBox: { flex: 1, paddingRight: 0 },
  activeBox: { borderColor: colors.action, backgroundColor: colors.action },
  input: { flex: 1, minWidth: 0, height: TOUCH_TARGET_SIZE },
}));
