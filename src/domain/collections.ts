export function groupBy<Item, Key>(items: Iterable<Item>, getKey: (item: Item) => Key): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** Caches the result of `compute` for as long as its immutable argument is reachable. */
export function memoizeByIdentity<Input extends object, Result>(
  compute: (input: Input) => Result,
): (input: Input) => Result {
  const results = new WeakMap<Input, Result>();
  return (input) => {
    let result = results.get(input);
    if (result === undefined) {
      result = compute(input);
      results.set(input, result);
    }
    return result;
  };
}

/** Like `memoizeByIdentity`, with a second argument. It keeps the result for the latest `key` only. */
export function memoizeByIdentityAndKey<Input extends object, Key, Result>(
  compute: (input: Input, key: Key) => Result,
): (input: Input, key: Key) => Result {
  const entries = new WeakMap<Input, { key: Key; result: Result }>();
  return (input, key) => {
    let entry = entries.get(input);
    if (!entry || entry.key !== key) {
      entry = { key, result: compute(input, key) };
      entries.set(input, entry);
    }
    return entry.result;
  };
}

export function sumBy<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}

export function compareStrings(left: string, right: string): number {
  return left < right ? -1 : Number(left > right);
}
