import { layOutSegments } from '../geometry';

function layOutValues(values: number[]) {
  const segments = values.map((value, index) => ({ key: String(index), value, color: 'black' }));
  return layOutSegments(segments, 110, 2, 3).map(({ offset, length }) => [offset, length]);
}

it('shares the length in proportion, with a gap after each segment', () => {
  expect(layOutValues([3, 1])).toEqual([
    [0, 78],
    [80, 28],
  ]);
});

it('keeps a tiny share visible', () => {
  expect(layOutValues([1e9, 1])[1]?.[1]).toBeCloseTo(3);
});
