import * as fc from 'fast-check';

import { toEpochDay, toIsoDate } from '@/domain/dates';
import { TASK_STATUSES } from '@/domain/schemas';

import { createPlan } from './plans';

export const PROPERTY_OPTIONS = { seed: 20260601, numRuns: 200 };

const dayArbitrary = fc.integer({ min: toEpochDay('2026-01-01'), max: toEpochDay('2026-12-31') });

/** A task with both dates, only one, or none. */
export const taskFieldsArbitrary = fc
  .tuple(dayArbitrary, fc.nat(40), fc.boolean(), fc.boolean(), fc.constantFrom(...TASK_STATUSES))
  .map(([startDay, length, hasStart, hasEnd, status]) => ({
    title: 'Task',
    startDate: hasStart ? toIsoDate(startDay) : null,
    endDate: hasEnd ? toIsoDate(startDay + length) : null,
    status,
  }));

/** A project with at least one task. */
export const planArbitrary = fc
  .array(fc.tuple(taskFieldsArbitrary, fc.array(taskFieldsArbitrary, { maxLength: 4 })), { minLength: 1, maxLength: 5 })
  .map((groups) => createPlan(groups.map(([parent, subtasks]) => ({ ...parent, subtasks }))));
