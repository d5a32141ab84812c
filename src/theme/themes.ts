import { type Colors, DARK_COLORS, LIGHT_COLORS, withOpacity } from './colors';

export interface Theme {
  isDark: boolean;
  colors: Colors;
  /** `boxShadow` values. */
  shadows: { card: string | undefined; popover: string };
  projectColors: readonly string[];
}

export const PROJECT_TINT_OPACITY = 0.14;

export const LIGHT_THEME: Theme = {
  isDark: false,
  colors: LIGHT_COLORS,
  shadows: {
    card: `0 8px 12px ${withOpacity(LIGHT_COLORS.action, 0.06)}`,
    popover: `0 12px 20px ${withOpacity(LIGHT_COLORS.action, 0.12)}, 0 0 2px ${withOpacity(LIGHT_COLORS.action, 0.16)}`,
  },
  projectColors: ['#6D28D9', '#0369A1', '#166E48', '#8F5400', '#AD2468', '#0F6B6B'],
};

export const DARK_THEME: Theme = {
  isDark: true,
  colors: DARK_COLORS,
  shadows: { card: undefined, popover: `0 12px 20px ${withOpacity('#000000', 0.4)}, 0 0 0 1px ${DARK_COLORS.border}` },
  projectColors: ['#B8A4F8', '#7CC4F0', '#6FDCA0', '#F7B84A', '#F59AC4', '#5FD4D0'],
};

/** Derives the color from the id, so it needs no stored field. */
export function getProjectColor({ projectColors, colors }: Theme, projectId: string): string {
  const checksum = [...projectId].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return projectColors[checksum % projectColors.length] ?? colors.accent;
}
