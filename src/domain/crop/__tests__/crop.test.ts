import * as fc from 'fast-check';

import {
  type Crop,
  fitSize,
  FULL_CROP,
  getStoredSize,
  MAX_PIXEL_COUNT,
  MAX_SIDE_LENGTH,
  MIN_REGION_FRACTION,
  moveEdges,
  rotateCrop,
  toPixelRectangle,
} from '..';

const sides = fc.integer({ min: 1, max: 20_000 });
const sizes = fc.record({ width: sides, height: sides });
const deltas = fc.double({ min: -2, max: 2, noNaN: true });
const edges = fc.tuple(fc.constantFrom('left', 'right'), fc.constantFrom('top', 'bottom'));
const draggedRegions = fc
  .array(fc.tuple(edges, deltas, deltas))
  .map((drags) => drags.reduce((region, drag) => moveEdges(region, ...drag), FULL_CROP.region));

describe('moveEdges', () => {
  it('moves only the named edges', () => {
    expect(moveEdges(FULL_CROP.region, ['left'], 0.25, 0.5)).toEqual({
      left: 0.25,
      top: 0,
      right: 1,
      bottom: 1,
    });
  });

  it('keeps the minimum size after any drags', async () => {
    const property = fc.property(draggedRegions, ({ left, top, right, bottom }) => {
      expect(Math.min(right - left, bottom - top)).toBeGreaterThan(MIN_REGION_FRACTION - 1e-9);
    });
    await fc.assert(property, { seed: 1 });
  });
});

describe('rotateCrop', () => {
  const topLeftCrop: Crop = { rotation: 0, region: { left: 0, top: 0, right: 0.5, bottom: 0.25 } };

  it('carries a top-left region to the top right', () => {
    expect(rotateCrop(topLeftCrop)).toEqual({
      rotation: 90,
      region: { left: 0.75, top: 0, right: 1, bottom: 0.5 },
    });
  });

  it('returns to the start after four turns', () => {
    expect(rotateCrop(rotateCrop(rotateCrop(rotateCrop(topLeftCrop))))).toEqual(topLeftCrop);
  });
});

describe('toPixelRectangle', () => {
  it('stays inside the image and is never empty', async () => {
    const property = fc.property(draggedRegions, sizes, (region, size) => {
      const { x, y, width, height } = toPixelRectangle(region, size);

      expect(Math.min(x, y, width - 1, height - 1)).toBeGreaterThanOrEqual(0);
      expect(x + width).toBeLessThanOrEqual(size.width);
      expect(y + height).toBeLessThanOrEqual(size.height);
    });
    await fc.assert(property, { seed: 1 });
  });
});

describe('getStoredSize', () => {
  it('leaves a small image as it is', () => {
    expect(getStoredSize({ width: 600, height: 900 })).toEqual({ width: 600, height: 900 });
  });

  it('keeps a receipt ten times as tall as wide readable', () => {
    expect(getStoredSize({ width: 1500, height: 15_000 }).width).toBeGreaterThanOrEqual(700);
  });

  it('respects both limits for any size', async () => {
    const property = fc.property(sizes, (size) => {
      const { width, height } = getStoredSize(size);

      expect(width * height).toBeLessThanOrEqual(MAX_PIXEL_COUNT);
      expect(Math.max(width, height)).toBeLessThanOrEqual(MAX_SIDE_LENGTH);
    });
    await fc.assert(property, { seed: 1 });
  });
});

describe('fitSize', () => {
  it('fits a tall image by its height', () => {
    const fittedSize = fitSize({ width: 100, height: 400 }, { width: 300, height: 200 });

    expect(fittedSize).toEqual({ width: 50, height: 200 });
  });
});
