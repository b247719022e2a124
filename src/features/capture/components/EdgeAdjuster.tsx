import { useState, type ReactElement } from 'react';

import { Button, Chip, SegmentedControl } from '@/components';
import { Card, Inline, spacing, Text, useAnnouncement, useTheme } from '@/design-system';
import type { CropEdge, CropRegion } from '@/domain/crop';
import { captureStrings } from '@/strings/capture';

import type { MoveEdges } from '../hooks/useCropScreen';

const strings = captureStrings.crop;
const STEP_FRACTION = 0.05;
const EDGES: CropEdge[] = ['top', 'bottom', 'left', 'right'];
const EDGE_OPTIONS = EDGES.map((edge) => ({ value: edge, label: strings.edges[edge] }));

interface EdgeAdjusterProps {
  region: CropRegion;
  onMove: MoveEdges;
}

/** Moves one edge in steps, for people who cannot drag or cannot see the handles. */
export function EdgeAdjuster({ region, onMove }: EdgeAdjusterProps): ReactElement {
  const { isLargeText } = useTheme();
  const [edge, setEdge] = useState<CropEdge>('top');
  const isStartEdge = edge === 'top' || edge === 'left';
  const inwardStep = isStartEdge ? STEP_FRACTION : -STEP_FRACTION;
  const trimmedPercent = Math.round((isStartEdge ? region[edge] : 1 - region[edge]) * 100);
  useAnnouncement(strings.trimmed(strings.edges[edge], trimmedPercent));

  return (
    <Card padding="sm" gap="xs">
      {isLargeText ? (
        <Inline justify="center" wrap style={{ columnGap: spacing.xs }}>
          {EDGES.map((option) => (
            <Chip
              key={option}
              label={strings.edges[option]}
              isSelected={option === edge}
              onPress={() => setEdge(option)}
            />
          ))}
        </Inline>
      ) : (
        <SegmentedControl
          label={strings.edgeLabel}
          options={EDGE_OPTIONS}
          value={edge}
          onChange={setEdge}
        />
      )}
      <Inline justify="space-between" wrap>
        <Button
          variant="tinted"
          size="small"
          label={strings.moveOut}
          onPress={() => onMove([edge], -inwardStep, -inwardStep)}
        />
        <Text variant="small" weight="medium" isTabular maxScale={1.3}>
          {strings.percent(trimmedPercent)}
        </Text>
        <Button
          variant="tinted"
          size="small"
          label={strings.moveIn}
          onPress={() => onMove([edge], inwardStep, inwardStep)}
        />
      </Inline>
    </Card>
  );
}
