// Draws a repeating texture of city blocks. It is decoration, not real streets.

import { createRandom } from '../../../random';

const PATTERN_SIZE = 512;
const CELLS_PER_SIDE = 18;
const CELL_SIZE = PATTERN_SIZE / CELLS_PER_SIDE;
const AVENUE_INTERVAL = 6;
const STREET_PROBABILITY = 0.72;

/** Bends the grid with waves whose period divides the pattern, so that it tiles. */
function getCorner(column: number, row: number): [number, number] {
  const u = (2 * Math.PI * column) / CELLS_PER_SIDE;
  const v = (2 * Math.PI * row) / CELLS_PER_SIDE;
  return [
    CELL_SIZE * (column + 0.9 * Math.sin(v) + 0.35 * Math.sin(2 * u + v)),
    CELL_SIZE * (row - 0.9 * Math.sin(u + 1) + 0.35 * Math.cos(u - 2 * v)),
  ];
}

export function drawBlockPattern(streetColor: string): ImageData {
  const context = new OffscreenCanvas(PATTERN_SIZE, PATTERN_SIZE).getContext(
    '2d',
    { willReadFrequently: true }
  );
  if (!context) throw new Error('OffscreenCanvas has no 2d context.');
  const random = createRandom(1);
  const hasStreet = Array.from(
    { length: CELLS_PER_SIDE ** 2 },
    () => random.nextFloat() < STREET_PROBABILITY
  );
  const wrapIndex = (index: number) =>
    (index + CELLS_PER_SIDE) % CELLS_PER_SIDE;

  context.strokeStyle = streetColor;
  context.lineCap = 'round';
  for (let line = -2; line < CELLS_PER_SIDE + 2; line++) {
    const isAvenue = line % AVENUE_INTERVAL === 0;
    context.lineWidth = isAvenue ? 3 : 1.5;
    context.beginPath();
    for (let step = -2; step < CELLS_PER_SIDE + 2; step++) {
      const streetIndex = wrapIndex(line) * CELLS_PER_SIDE + wrapIndex(step);
      if (!isAvenue && !hasStreet[streetIndex]) continue;
      context.moveTo(...getCorner(line, step));
      context.lineTo(...getCorner(line, step + 1));
      context.moveTo(...getCorner(step, line));
      context.lineTo(...getCorner(step + 1, line));
    }
    context.stroke();
  }
  return context.getImageData(0, 0, PATTERN_SIZE, PATTERN_SIZE);
}
