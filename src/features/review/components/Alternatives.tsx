import type { ReactElement } from 'react';

import { Chip } from '@/components';
import { Inline, spacing } from '@/design-system';
import { reviewStrings } from '@/strings/review';

const MAX_CHIP_COUNT = 3;

interface AlternativesProps {
  values: string[];
  getLabel?: (value: string) => string;
  onChoose: (value: string) => void;
}

/** Other readings of a field, each one tap away. */
export function Alternatives({
  values,
  getLabel = (value) => value,
  onChoose,
}: AlternativesProps): ReactElement | null {
  if (values.length === 0) return null;
  return (
    <Inline wrap style={{ columnGap: spacing.sm }}>
      {values.slice(0, MAX_CHIP_COUNT).map((value) => (
        <Chip
          key={value}
          label={reviewStrings.useAlternative(getLabel(value))}
          onPress={() => onChoose(value)}
        />
      ))}
    </Inline>
  );
}
