const TAB_WIDTH = 4;
const FULL_WIDTH_SPACE_WIDTH = 2;

/** A difference of one space is more often a stray space than a level. */
export const MIN_INDENT_STEP = 2;

/** Returns the width of the leading whitespace, in spaces. */
export function measureIndent(text: string): number {
  const whitespace = text.slice(0, text.length - text.trimStart().length);
  return whitespace.replaceAll('\t', ' '.repeat(TAB_WIDTH)).replaceAll('\u3000', ' '.repeat(FULL_WIDTH_SPACE_WIDTH))
    .length;
}

/** Gives each item its number of ancestors. Its parent is the nearest open item that `isInside` accepts. */
export function assignDepths<Item>(
  items: readonly Item[],
  isInside: (item: Item, ancestor: Item) => boolean,
): (Item & { depth: number })[] {
  const ancestors: Item[] = [];
  return items.map((item) => {
    while (ancestors.length > 0 && !isInside(item, ancestors.at(-1) as Item)) ancestors.pop();
    const depth = ancestors.length;
    ancestors.push(item);
    return { ...item, depth };
  });
}
