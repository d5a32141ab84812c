import * as fc from 'fast-check';

import { MAX_DAY, MIN_DAY, toEpochDay, toIsoDate } from '@/domain/dates';
import { TASK_STATUSES } from '@/domain/schemas';

import { COMMANDS } from './commands';
import { FULL_JAPANESE_MEMO } from '../../support/storage';

const MAX_STEP_COUNT = 40;
const JUNE_1 = toEpochDay('2026-06-01');

const withWeight = (weight, arbitrary) => ({ weight, arbitrary });

const day = fc.oneof(
  withWeight(20, fc.integer({ min: JUNE_1, max: JUNE_1 + 30 })),
  withWeight(1, fc.constantFrom(MIN_DAY, MAX_DAY)),
);

const taskFields = fc
  .record({
    title: fc.constantFrom('Sketch', '設計', '"\\\u0000\uD800', '𠮷'.repeat(120)),
    status: fc.constantFrom(...TASK_STATUSES),
    // Two full memos fill a page, so short sequences already split, empty and reuse pages.
    memo: fc.constantFrom('', '', 'Call first', FULL_JAPANESE_MEMO.slice(0, 3000), FULL_JAPANESE_MEMO),
    startDay: fc.option(day, { freq: 4 }),
    endOffset: fc.option(fc.nat(9), { freq: 4 }),
  })
  .map(({ startDay, endOffset, ...fields }) => ({
    ...fields,
    startDate: startDay === null ? null : toIsoDate(startDay),
    endDate: endOffset === null ? null : toIsoDate(Math.min((startDay ?? JUNE_1) + endOffset, MAX_DAY)),
  }));

function createFaults(...types) {
  // Most actions make one call. An import makes four for each file before its commit.
  const callIndex = fc.oneof(withWeight(2, fc.constant(0)), withWeight(1, fc.nat(3)), withWeight(1, fc.nat(14)));
  return fc.oneof(
    withWeight(3, fc.constant(null)),
    withWeight(2, fc.record({ type: fc.constantFrom(...types), callIndex })),
  );
}

/** Every step has the same inputs, and each command uses those that it needs. */
const step = fc.record({
  commandName: fc.oneof(
    ...Object.entries(COMMANDS).map(([name, { weight = 2 }]) => withWeight(weight, fc.constant(name))),
  ),
  index: fc.nat(99),
  otherIndex: fc.nat(99),
  count: fc.integer({ min: 1, max: 3 }),
  flag: fc.boolean(),
  day,
  dayCount: fc.integer({ min: -14, max: 14 }),
  fields: taskFields,
  fault: createFaults('error', 'diskFull', 'crashBefore', 'crashAfter'),
  restart: fc.oneof(
    withWeight(6, fc.constant(null)),
    withWeight(1, fc.record({ fault: createFaults('error', 'diskFull') })),
  ),
});

export const stepSequences = fc.array(step, { minLength: 1, maxLength: MAX_STEP_COUNT, size: 'max' });
