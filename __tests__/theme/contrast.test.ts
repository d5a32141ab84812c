import { TASK_STATUSES } from '@/domain/schemas';
import { CANVAS_GRADIENTS, LIGHT_COLORS, mixColors, STATUS_TINT_OPACITY } from '@/theme/colors';
import { DARK_THEME, LIGHT_THEME, PROJECT_TINT_OPACITY } from '@/theme/themes';

/** WCAG 2 level AA. */
const MIN_TEXT_CONTRAST = 4.5;
const MIN_GRAPHIC_CONTRAST = 3;

const SURFACES = ['canvas', 'card', 'elevated', 'nested'];
const TEXT_COLORS = ['text', 'secondaryText', 'mutedText', 'accent', 'danger', 'saturday'];

const combine = (foregrounds, backgrounds) =>
  foregrounds.flatMap((foreground) => backgrounds.map((background) => [foreground, background]));

/** Each row is a foreground token, then the background tokens from top to bottom. */
const TEXT_ROWS = [
  ...combine(TEXT_COLORS, SURFACES),
  ...combine(['text', 'secondaryText'], ['fill', 'fillPressed']),
  ...['text', 'secondaryText', 'danger'].map((color) => [color, 'selected', 'card']),
  ...['card', 'elevated'].map((surface) => ['danger', 'dangerTint', surface]),
  ['text', 'translucent', 'canvas'],
  ['onAction', 'action'],
  ['actionAccent', 'action'],
  ['onAccent', 'accent'],
];
const GRAPHIC_ROWS = [...combine([...TASK_STATUSES, 'strongBorder'], SURFACES), ['accent', 'accentTint', 'card']];

function getLuminance(color) {
  const [red, green, blue] = [1, 3, 5]
    .map((offset) => parseInt(color.slice(offset, offset + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(foreground, background) {
  const luminances = [getLuminance(foreground), getLuminance(background)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

/** Returns the opaque result of #RRGGBB or #RRGGBBAA `layers`, listed from top to bottom. */
function compositeLayers(layers) {
  return layers.reduceRight((below, layer) => mixColors(below, layer, parseInt(layer.slice(7) || 'ff', 16) / 255));
}

describe.each([
  ['light', LIGHT_THEME],
  ['dark', DARK_THEME],
])('the %s theme', (_name, { colors, projectColors }) => {
  function listRowsBelow(minContrast, rows) {
    return rows.filter(
      ([foreground, ...backgrounds]) =>
        getContrast(colors[foreground], compositeLayers(backgrounds.map((name) => colors[name]))) < minContrast,
    );
  }

  test('has readable text on every surface', () => {
    expect(listRowsBelow(MIN_TEXT_CONTRAST, TEXT_ROWS)).toEqual([]);
  });

  test('has visible icons, bars and borders on every surface', () => {
    expect(listRowsBelow(MIN_GRAPHIC_CONTRAST, GRAPHIC_ROWS)).toEqual([]);
  });

  test.each(TASK_STATUSES)('has a readable label on the %s badge', (status) => {
    const tint = mixColors(colors.card, colors[status], STATUS_TINT_OPACITY);
    expect(getContrast(colors.text, tint)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  test.each(projectColors)('has a readable initial on the project disc of %s', (color) => {
    const tint = mixColors(colors.card, color, PROJECT_TINT_OPACITY);
    expect(getContrast(color, tint)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });
});

test.each(CANVAS_GRADIENTS)('secondary text is readable at the center of the $color gradient', ({ color, opacity }) => {
  const background = mixColors(LIGHT_COLORS.canvas, color, opacity);
  expect(getContrast(LIGHT_COLORS.secondaryText, background)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
});
