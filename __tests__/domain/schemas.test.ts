import { findFieldErrors, projectFieldsSchema, taskFieldsSchema } from '@/domain/schemas';
import { DEFAULT_TASK_FIELDS } from '@/domain/task-rules';

const findProjectErrors = (fields) => findFieldErrors(projectFieldsSchema, { name: 'Kitchen', ...fields });
const findTaskErrors = (fields) =>
  findFieldErrors(taskFieldsSchema, { ...DEFAULT_TASK_FIELDS, title: 'Sketch', ...fields });

describe.each([
  ['name', 80, findProjectErrors],
  ['description', 500, findProjectErrors],
  ['title', 120, findTaskErrors],
  ['memo', 10_000, findTaskErrors],
])('%s', (field, maxLength, findErrors) => {
  test(`accepts ${maxLength} code points, also if each is a surrogate pair`, () => {
    expect(findErrors({ [field]: '𠮷'.repeat(maxLength) })).toBeNull();
  });

  test('rejects one more', () => {
    expect(findErrors({ [field]: 'a'.repeat(maxLength + 1) })).toEqual({ [field]: 'tooLong' });
  });
});

test.each(['', '  ', '\u3000'])('the name or title %j is required', (text) => {
  expect(findProjectErrors({ name: text })).toEqual({ name: 'required' });
  expect(findTaskErrors({ title: text })).toEqual({ title: 'required' });
});

test.each([
  ['2026-05-10', '2026-05-10'],
  ['2026-05-10', null],
  [null, '2028-02-29'],
  ['1900-01-01', '2100-12-31'],
])('the dates %s and %s are valid', (startDate, endDate) => {
  expect(findTaskErrors({ startDate, endDate })).toBeNull();
});

test('an end before the start is an error on endDate', () => {
  expect(findTaskErrors({ startDate: '2026-05-10', endDate: '2026-05-08' })).toEqual({ endDate: 'endBeforeStart' });
});

test('a title error does not hide a date error', () => {
  expect(findTaskErrors({ title: '', startDate: '2026-05-10', endDate: '2026-05-08' })).toEqual({
    title: 'required',
    endDate: 'endBeforeStart',
  });
});

test.each(['1899-12-31', '2101-01-01'])('%s is out of range', (startDate) => {
  expect(findTaskErrors({ startDate })).toEqual({ startDate: 'dateOutOfRange' });
});

test.each(['2026-02-30', '2100-02-29', '2026-6-1', '2026-06-01T00:00:00Z'])('%s is not a date', (startDate) => {
  expect(findTaskErrors({ startDate })).toHaveProperty('startDate');
});
