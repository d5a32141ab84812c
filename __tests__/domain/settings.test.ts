import { collapseTasks, createDefaultSettings, expandTasks, parseSettings } from '@/domain/settings';

const DEFAULTS = createDefaultSettings({ languageCode: 'en', regionCode: 'US' });

test.each([
  ['ja', 'US', 'ja', true],
  ['en', 'JP', 'en', true],
  ['de', 'DE', 'en', false],
  [null, null, 'en', false],
])('the locale %s-%s defaults to %s, with holidays %s', (languageCode, regionCode, language, showJapaneseHolidays) => {
  expect(createDefaultSettings({ languageCode, regionCode })).toMatchObject({ language, showJapaneseHolidays });
});

test.each([undefined, null, 7, [[]]])('the stored value %j gives the defaults', (value) => {
  expect(parseSettings(value, DEFAULTS)).toEqual(DEFAULTS);
});

test('an invalid or missing field takes its default, and a valid one is kept', () => {
  expect(parseSettings({ language: 'ja', ganttScale: 'fit', expandedTaskIds: 3 }, DEFAULTS)).toEqual({
    ...DEFAULTS,
    language: 'ja',
  });
});

test('expanding lists each id once', () => {
  expect(expandTasks(expandTasks(DEFAULTS, ['a']), ['a', 'b']).expandedTaskIds).toEqual(['a', 'b']);
});

test('collapsing removes only the given ids', () => {
  expect(collapseTasks(expandTasks(DEFAULTS, ['a', 'b']), ['a']).expandedTaskIds).toEqual(['b']);
});

test('settings that do not change keep their identity, so they are not written', () => {
  const settings = expandTasks(DEFAULTS, ['a']);
  expect(expandTasks(settings, ['a'])).toBe(settings);
  expect(collapseTasks(settings, ['b'])).toBe(settings);
});

test('past 25,000 expanded tasks, the oldest is collapsed', () => {
  const taskIds = Array.from({ length: 25_001 }, (_, index) => String(index));
  expect(expandTasks(DEFAULTS, taskIds).expandedTaskIds).toEqual(taskIds.slice(1));
});
