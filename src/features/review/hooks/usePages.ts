import { useState } from 'react';

import type { BoundingBox } from '@/domain/records';

export interface Pages {
  index: number;
  count: number;
  showNext(): void;
}

/** Which of `count` images is shown. A new `highlight` turns to its page. */
export function usePages(count: number, highlight: BoundingBox | null = null): Pages {
  const [choice, setChoice] = useState({ index: 0, highlight });
  const chosenIndex =
    highlight && highlight !== choice.highlight ? highlight.pageIndex : choice.index;
  const index = Math.max(0, Math.min(chosenIndex, count - 1));
  return { index, count, showNext: () => setChoice({ index: (index + 1) % count, highlight }) };
}
