import { countCharacters, foldText, normalizeLine } from '@/domain/text';

test.each([
  ['', 0],
  ['設計', 2],
  ['𠮷野家', 3],
  ['\uD842a', 2],
])('%j has %d characters', (text, expectedCount) => {
  expect(countCharacters(text)).toBe(expectedCount);
});

test.each([
  ['\u3000 設計\u3000', '設計'],
  ['Order\r\n\tcabinets', 'Order cabinets'],
  ['\u200B \uFEFF', ''],
  ['基本\u3000設計', '基本\u3000設計'],
  ['👩\u200D🔧', '👩\u200D🔧'],
])('%j is normalized to %j', (text, expectedLine) => {
  expect(normalizeLine(text)).toBe(expectedLine);
});

test.each([
  ['case', 'DESIGN', 'design'],
  ['letter width', 'ＡＰＩ１', 'api1'],
  ['kana type', 'デザイン', 'でざいん'],
  ['kana width', 'ﾃﾞｻﾞｲﾝ', 'でざいん'],
  ['the kana type of an iteration mark', 'イスヾ', 'いすゞ'],
])('foldText ignores %s', (_difference, left, right) => {
  expect(foldText(left)).toBe(foldText(right));
});

test('foldText keeps voiced and unvoiced kana apart', () => {
  expect(foldText('ガス')).not.toBe(foldText('かす'));
});
