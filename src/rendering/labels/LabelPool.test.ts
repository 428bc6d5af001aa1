import fc from 'fast-check';

import { LabelPool } from './LabelPool';

const BOUNDS = { x: 0, y: 0, width: 390, height: 844 };

function createLabel(text, x, y, overrides = {}) {
  return { id: text, text, variant: 'star', anchor: { x, y }, priority: 0, ...overrides };
}

function showLabels(labels, capacity = 20) {
  const pool = new LabelPool({ star: capacity });
  pool.showLabels(labels, BOUNDS);
  return pool.slots.flatMap((slot) => slot.placedLabel ?? []);
}

function observeSlot() {
  const pool = new LabelPool({ star: 1 });
  const listener = { setContent: jest.fn(), setPosition: jest.fn() };
  pool.slots[0].subscribe(listener);
  pool.showLabels([createLabel('Vega', 100, 100)], BOUNDS);
  return { pool, ...listener };
}

test('of two colliding labels, the one with the higher priority is shown', () => {
  const labels = [createLabel('Alcor', 100, 100), createLabel('Mizar', 104, 100, { priority: 1 })];
  expect(showLabels(labels).map(({ label }) => label.text)).toEqual(['Mizar']);
});

test('a full pool keeps the highest priorities', () => {
  const labels = [createLabel('Deneb', 100, 100), createLabel('Vega', 100, 400, { priority: 1 })];
  expect(showLabels(labels, 1).map(({ label }) => label.text)).toEqual(['Vega']);
});

test('a label at the right edge moves to the left of its anchor', () => {
  const [{ rect }] = showLabels([createLabel('Vega', 385, 100, { anchorRadius: 8 })]);
  expect(rect.x + rect.width).toBe(377);
});

test('shown labels never overlap', () => {
  const coordinate = fc.integer({ min: 0, max: 200 });
  fc.assert(
    fc.property(fc.array(fc.tuple(coordinate, coordinate), { minLength: 10 }), (points) => {
      const labels = points.map(([x, y], index) =>
        createLabel(`Star ${index}`, x, y, { anchorRadius: 6 }),
      );
      const rects = showLabels(labels).map(({ rect }) => rect);
      const isBefore = (a, b) => a.x + a.width <= b.x || a.y + a.height <= b.y;
      return rects.every((a) => rects.every((b) => a === b || isBefore(a, b) || isBefore(b, a)));
    }),
  );
});

test('a label that moves does not send its text again', () => {
  const { pool, setContent } = observeSlot();
  pool.showLabels([createLabel('Vega', 120, 100)], BOUNDS);
  expect(setContent).toHaveBeenCalledTimes(1);
});

test('a label at rest does not send its position again', () => {
  const { pool, setPosition } = observeSlot();
  pool.showLabels([createLabel('Vega', 100, 100)], BOUNDS);
  expect(setPosition).toHaveBeenCalledTimes(1);
});

test('a label that leaves the bounds is hidden', () => {
  const { pool, setPosition } = observeSlot();
  pool.showLabels([createLabel('Vega', -50, 100)], BOUNDS);
  expect(setPosition).toHaveBeenLastCalledWith(null);
});
