interface ItemLayout {
  index: number;
  offset: number;
  length: number;
}

/** Returns FlatList's `getItemLayout` for rows of known `heights`, which lets it jump to any row without measuring. */
export function createItemLayoutGetter(heights: readonly number[]): (data: unknown, index: number) => ItemLayout {
  let totalHeight = 0;
  const offsets = heights.map((height) => (totalHeight += height) - height);
  return (_data, index) => ({ index, offset: offsets[index] ?? totalHeight, length: heights[index] ?? 0 });
}
