export interface ChartSegment {
  key: string;
  /** Positive. */
  value: number;
  color: string;
}

export interface SegmentLayout extends ChartSegment {
  offset: number;
  length: number;
}

/**
 * Shares `totalLength` among `segments`, each followed by `gap`. Every segment gets at least
 * `minLength`, so that a small one stays visible.
 */
export function layOutSegments(
  segments: readonly ChartSegment[],
  totalLength: number,
  gap: number,
  minLength: number,
): SegmentLayout[] {
  const totalValue = segments.reduce((sum, { value }) => sum + value, 0);
  const sharedLength = Math.max(0, totalLength - segments.length * (gap + minLength));
  let offset = 0;
  return segments.map((segment) => {
    const length = minLength + (sharedLength * segment.value) / totalValue;
    const layout = { ...segment, offset, length };
    offset += length + gap;
    return layout;
  });
}
