import * as fc from 'fast-check';

import { captureWarnings } from '../support/storage';
import { loadStore } from '../support/store';
import { COMMANDS } from './model/commands';
import { runSequence } from './model/run-sequence';
import { stepSequences } from './model/steps';

const SEQUENCE_COUNT = Number(process.env.SEQUENCE_COUNT ?? 300);
const SEQUENCE_SEED = Number(process.env.SEQUENCE_SEED ?? 1);
const TIMEOUT_PER_SEQUENCE_MS = 2000;

captureWarnings();

test('every action of the store has a command', async () => {
  const { actions } = await loadStore();
  expect(Object.keys(COMMANDS).sort()).toEqual([...Object.keys(actions), 'runToastAction'].sort());
});

test(
  'no sequence of actions, failures and restarts loses acknowledged data',
  async () => {
    const property = fc.asyncProperty(stepSequences, runSequence).afterEach(() => {
      console.warn.mockClear();
    });
    await fc.assert(property, { numRuns: SEQUENCE_COUNT, seed: SEQUENCE_SEED });
  },
  SEQUENCE_COUNT * TIMEOUT_PER_SEQUENCE_MS,
);
