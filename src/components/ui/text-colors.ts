import { createThemedStyles } from '@/hooks/use-theme';

/** One style per color token. */
export const useTextColorStyles = createThemedStyles(({ colors }) =>
  Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])),
);
