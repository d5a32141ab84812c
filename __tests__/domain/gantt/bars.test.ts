import * as fc from 'fast-check';

import {
  estimateTextWidth,
  getBarSpan,
  getCompletedWidth,
  getLabelPlacement,
  getOutsideLabelWidth,
  getPinnedWidth,
} from '@/domain/gantt/bar-layout';
import { findDrag, getAutoScrollSpeed, getDraggedRange } from '@/domain/gantt/drag';

const timeline = { originDay: 0, dayWidth: 10, width: 1000 };
const createRange = (startDay, endDay) => ({ startDay, endDay });

describe('layout', () => {
  test('a bar is clipped to the mounted days', () => {
    expect(getBarSpan(timeline, createRange(-500, 500), createRange(10, 19))).toEqual({ left: 100, width: 100 });
  });

  test('a bar outside the mounted days has no span', () => {
    expect(getBarSpan(timeline, createRange(0, 9), createRange(10, 19))).toBeNull();
  });

  test('a bar is at least 3 points wide', () => {
    expect(getBarSpan({ ...timeline, dayWidth: 0.1 }, createRange(5, 5), createRange(0, 99)).width).toBe(3);
  });

  test('the completed share is that of the whole bar, not of its mounted part', () => {
    expect(getCompletedWidth(timeline, createRange(0, 99), { left: 400, width: 300 }, 0.5)).toBe(100);
  });

  test.each([
    ['fits', createRange(30, 49), 'inside'],
    ['does not fit', createRange(30, 32), 'after'],
    ['fits the visible part', createRange(0, 49), 'inside'],
    ['fits only the hidden part', createRange(0, 20), 'after'],
    ['belongs to a bar left of the viewport', createRange(0, 19), 'none'],
    ['belongs to a bar right of the viewport', createRange(61, 79), 'inside'],
    ['would precede a bar right of the viewport', createRange(95, 97), 'none'],
  ])('the placement of a title that %s', (_, range, expectedPlacement) => {
    expect(getLabelPlacement(timeline, range, createRange(20, 60), 100)).toBe(expectedPlacement);
  });

  test('a title precedes a bar at the end of the timeline', () => {
    expect(getLabelPlacement(timeline, createRange(95, 97), createRange(20, 99), 100)).toBe('before');
  });

  test.each([
    ['after', { left: 900, width: 20 }, 70],
    ['before', { left: 60, width: 900 }, 50],
  ])('a title %s its bar ends within the timeline', (placement, span, expectedWidth) => {
    expect(getOutsideLabelWidth(timeline, span, placement)).toBe(expectedWidth);
  });

  test('only a bar whose start is scrolled away has a pinned width', () => {
    expect(getPinnedWidth(timeline, createRange(0, 49), createRange(20, 99))).toBe(290);
    expect(getPinnedWidth(timeline, createRange(21, 49), createRange(20, 99))).toBeNull();
  });

  test('Japanese text is estimated wider than Latin text of the same length', () => {
    expect(estimateTextWidth('解体工事')).toBeGreaterThan(estimateTextWidth('Demo'));
  });
});

describe('dragging', () => {
  const createTarget = (barRange, movableRange = barRange) => ({ rowId: 'row', barRange, movableRange });

  test.each([
    [84, true],
    [126, true],
    [82, false],
  ])('a long press at x = %d lifts a 10-point bar at 100: %s', (x, isLifted) => {
    expect(findDrag(createTarget(createRange(10, 10)), timeline, x, 44) !== null).toBe(isLifted);
  });

  test('a parent with nothing to move is not lifted', () => {
    expect(findDrag(createTarget(createRange(10, 20), null), timeline, 150, 44)).toBeNull();
  });

  test('scheduling draws a range from the pressed day to the finger', () => {
    const drag = findDrag(createTarget(null), timeline, 109, 44);
    expect(getDraggedRange(drag, -3)).toEqual(createRange(7, 10));
  });

  test('no drag puts an end before its start', () => {
    const modes = fc.constantFrom('move', 'resizeStart', 'resizeEnd', 'schedule');
    fc.assert(
      fc.property(modes, fc.nat(30), fc.integer({ min: -60, max: 60 }), (mode, endDay, dayCount) => {
        const range = getDraggedRange({ rowId: 'row', mode, range: createRange(0, endDay) }, dayCount);
        return range.startDay <= range.endDay;
      }),
      { seed: 1 },
    );
  });

  test.each([
    ['in the middle', 400, 100, 0],
    ['at the right edge', 795, 100, 1],
    ['at the left edge', 5, -100, -1],
    ['lifted at an edge without moving', 795, 0, 0],
    ['moving away from an edge', 20, 10, 0],
  ])('the auto-scroll direction for a finger %s', (_, fingerX, translationX, expectedSign) => {
    expect(Math.sign(getAutoScrollSpeed(fingerX, translationX, 800))).toBe(expectedSign);
  });
});
