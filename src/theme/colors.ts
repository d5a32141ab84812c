import type { TaskStatus } from '@/domain/schemas';

type HexColor = string;

/** Appends an alpha channel to a #RRGGBB color. */
export function withOpacity(color: HexColor, opacity: number): HexColor {
  return color + toHexByte(opacity * 255);
}

/** Returns the opaque #RRGGBB color that is `ratio` of the way from `from` to `to`. */
export function mixColors(from: HexColor, to: HexColor, ratio: number): HexColor {
  const channels = [1, 3, 5].map((offset) => readChannel(from, offset) * (1 - ratio) + readChannel(to, offset) * ratio);
  return `#${channels.map(toHexByte).join('')}`;
}

/** Returns the opaque color that a #RRGGBBAA `color` has on `background`. */
export function flattenColor(color: HexColor, background: HexColor): HexColor {
  return mixColors(background, color, readChannel(color, 7) / 255);
}

function readChannel(color: HexColor, offset: number): number {
  return parseInt(color.slice(offset, offset + 2), 16);
}

function toHexByte(value: number): string {
  return Math.round(value).toString(16).padStart(2, '0');
}

const INK = '#111113';
const LAVENDER = '#B8A4F8';

export const LIGHT_COLORS = {
  canvas: '#F4F4F6',
  card: '#FFFFFF',
  elevated: '#FFFFFF',
  nested: '#F6F6F8',
  fill: '#EFEFF2',
  fillPressed: '#E7E7EB',
  translucent: withOpacity('#FFFFFF', 0.6),
  divider: '#E6E6EA',
  border: '#D9D9DE',
  strongBorder: '#85858E',
  text: '#1B1B1F',
  secondaryText: '#55555D',
  mutedText: '#6B6B73',
  action: INK,
  onAction: '#FFFFFF',
  actionAccent: '#CDBFFF',
  accent: '#6D4CF5',
  onAccent: '#FFFFFF',
  accentTint: withOpacity(LAVENDER, 0.3),
  selected: withOpacity(LAVENDER, 0.2),
  danger: '#C23A24',
  // Opaque, because danger text would lose its contrast over the canvas gradient.
  dangerTint: '#F9EBE9FF',
  saturday: '#2F5BD8',
  notStarted: '#85858E',
  inProgress: '#4F7CF7',
  completed: '#1E9450',
  progressStart: '#7F0BE8',
  progressEnd: '#F4AA2D',
  scrim: withOpacity(INK, 0.4),
} satisfies Record<TaskStatus, HexColor> & Record<string, HexColor>;

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  canvas: '#1A1A1D',
  card: '#222226',
  elevated: '#2D2D32',
  nested: '#2A2A2F',
  fill: '#303035',
  fillPressed: '#38383E',
  translucent: '#222226',
  divider: '#34343A',
  border: '#3F3F46',
  strongBorder: '#7A7A83',
  text: '#E4E4E7',
  secondaryText: '#B1B1B8',
  mutedText: '#9A9AA2',
  action: '#D4D4D8',
  onAction: '#18181B',
  actionAccent: '#4B2BC4',
  accent: LAVENDER,
  onAccent: '#18181B',
  accentTint: withOpacity(LAVENDER, 0.24),
  selected: withOpacity(LAVENDER, 0.1),
  danger: '#FF8A75',
  dangerTint: withOpacity('#FF8A75', 0.1),
  saturday: '#8FAEFF',
  notStarted: '#7A7A83',
  inProgress: '#8FAEFF',
  completed: '#4CD787',
  progressStart: '#9B3BFF',
  progressEnd: '#F7B84A',
  scrim: withOpacity('#000000', 0.6),
};

export const STATUS_TINT_OPACITY = 0.14;

/** The radial gradients of the light canvas. Centers and radii are fractions of the window. */
export const CANVAS_GRADIENTS = [
  { color: LAVENDER, opacity: 0.22, centerX: 0.08, centerY: 0.04, radiusX: 0.85, radiusY: 0.42 },
  { color: '#DDF54A', opacity: 0.18, centerX: 0.98, centerY: 0.1, radiusX: 0.7, radiusY: 0.34 },
  { color: '#F6B93B', opacity: 0.16, centerX: 0.95, centerY: 0.95, radiusX: 0.8, radiusY: 0.4 },
  { color: '#4F7CF7', opacity: 0.12, centerX: 0.02, centerY: 0.88, radiusX: 0.75, radiusY: 0.38 },
  { color: '#E8543F', opacity: 0.08, centerX: 0.9, centerY: 0.52, radiusX: 0.5, radiusY: 0.26 },
] as const;
