import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { type LabelPlacement, OUTSIDE_LABEL_GAP } from '@/domain/gantt/bar-layout';
import type { ItemRow } from '@/domain/gantt/rows';
import { useAppState, useDictionary } from '@/hooks/use-app-store';
import { TOUCH_TARGET_SIZE } from '@/theme/metrics';

import { BarShape } from './BarShape';
import { BAR_HEIGHT, ROW_HEIGHT } from './chart-layout';
import { getDateActionProps } from './row-accessibility';
import type { RowHandlers } from './row-handlers';

const LIFTED_ORIGIN_OPACITY = 0.3;

interface ChartBarProps extends RowHandlers {
  row: ItemRow;
  top: number;
  left: number;
  width: number;
  completedWidth: number;
  rowScale: number;
  labelPlacement: LabelPlacement;
  outsideLabelWidth: number;
  /** True while the viewport's edge shows the icon and the inner title. */
  isContentPinned: boolean;
  /** True while a copy of the bar follows the finger. */
  isLifted: boolean;
}

/** With a long-press handler, the release of a lifted bar is not also a press. The chart's gesture does the lifting. */
function ignoreLongPress(): void {}

/** A bar in its touch target, which is wider than a short bar. */
export const ChartBar = memo(function ChartBar(props: ChartBarProps): ReactElement {
  const { row, top, left, width, completedWidth, rowScale, labelPlacement, isContentPinned, isLifted } = props;
  const { outsideLabelWidth, onOpenRow, onCommitDrag } = props;
  const strings = useDictionary();
  const today = useAppState((state) => state.today);
  const padding = Math.max(TOUCH_TARGET_SIZE - width, 0) / 2;
  const labelInset = padding + width + OUTSIDE_LABEL_GAP;
  const dates = row.range ? strings.dates.formatRange(row.range) : strings.common.noDates;
  const content = labelPlacement === 'inside' ? 'iconAndTitle' : 'icon';
  const isLabelAfter = labelPlacement === 'after';
  const hasOutsideLabel = isLabelAfter || labelPlacement === 'before';

  return (
    <Touchable
      aria-label={strings.common.joinDetails([row.title, strings.statuses[row.status], dates])}
      onPress={() => onOpenRow(row)}
      onLongPress={onCommitDrag && ignoreLongPress}
      style={[styles.target, { top, left: left - padding, width: width + 2 * padding, height: ROW_HEIGHT * rowScale }]}
      {...(onCommitDrag && getDateActionProps(row, today, strings, onCommitDrag))}
    >
      <BarShape
        testID={`gantt-bar-${row.id}`}
        row={row}
        width={width}
        height={BAR_HEIGHT * rowScale}
        completedWidth={completedWidth}
        content={isLifted || isContentPinned ? 'none' : content}
        style={[{ width, marginLeft: padding }, isLifted && styles.liftedOrigin]}
      />
      {hasOutsideLabel && (
        // On Android, text ignores `pointerEvents`, so a view lets the touches through.
        <View
          style={[
            styles.label,
            { width: outsideLabelWidth },
            isLabelAfter ? { left: labelInset } : { right: labelInset },
          ]}
        >
          <AppText
            variant="caption"
            color="secondaryText"
            isScaleLimited
            numberOfLines={1}
            style={!isLabelAfter && styles.textBefore}
          >
            {row.title}
          </AppText>
        </View>
      )}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  target: { position: 'absolute', justifyContent: 'center' },
  liftedOrigin: { opacity: LIFTED_ORIGIN_OPACITY },
  label: { position: 'absolute', pointerEvents: 'none' },
  textBefore: { textAlign: 'right' },
});
