import { useState, type ReactElement } from 'react';

import { BottomSheet, Button } from '@/components';
import { Stack, Text } from '@/design-system';
import { syncStrings } from '@/strings/sync';

import { RadioCard } from './RadioCard';

const DAY_COUNTS = [30, 90, 365] as const;

const strings = syncStrings.importAlerts;

interface ImportAlertsSheetProps {
  isVisible: boolean;
  onClose: () => void;
  onImport: (dayCount: number) => void;
}

export function ImportAlertsSheet({
  isVisible,
  onClose,
  onImport,
}: ImportAlertsSheetProps): ReactElement {
  const [selectedDayCount, setSelectedDayCount] = useState<number>(DAY_COUNTS[0]);
  return (
    <BottomSheet isVisible={isVisible} title={strings.title} onClose={onClose}>
      <Text variant="small" color="textSecondary">
        {strings.description}
      </Text>
      <Stack gap="sm" role="radiogroup" aria-label={strings.periodLabel}>
        {DAY_COUNTS.map((dayCount) => (
          <RadioCard
            key={dayCount}
            title={strings.periods[dayCount]}
            isSelected={dayCount === selectedDayCount}
            onSelect={() => setSelectedDayCount(dayCount)}
          />
        ))}
      </Stack>
      <Button label={strings.confirm} onPress={() => onImport(selectedDayCount)} />
    </BottomSheet>
  );
}
