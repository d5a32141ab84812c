import { type ReactElement, useState } from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';

import type { Attachment } from '@/domain/schemas';
import { SPACING } from '@/theme/metrics';

import { AttachmentTile, PREFERRED_TILE_WIDTH } from './AttachmentTile';

const COLUMN_GAP = SPACING.sm;
/** Applies until the grid is measured. It is the count on most phones. */
const DEFAULT_COLUMN_COUNT = 4;

/** Its columns share the full width, so the tiles are as near to their preferred width as that allows. */
export function AttachmentGrid({ attachments }: { attachments: readonly Attachment[] }): ReactElement {
  const [columnCount, setColumnCount] = useState(DEFAULT_COLUMN_COUNT);
  // Rounded down to two decimals: a row whose sum exceeds 100% by a rounding error would wrap its last cell.
  const cellPercent = Math.floor(10_000 / columnCount) / 100;

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    setColumnCount(Math.max(Math.round(layout.width / (PREFERRED_TILE_WIDTH + COLUMN_GAP)), 1));
  }

  return (
    <View onLayout={handleLayout} style={styles.grid}>
      {attachments.map((attachment) => (
        <View key={attachment.id} style={[styles.cell, { width: `${cellPercent}%` }]}>
          <AttachmentTile attachment={attachment} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.md, marginHorizontal: -COLUMN_GAP / 2 },
  cell: { paddingHorizontal: COLUMN_GAP / 2 },
});
