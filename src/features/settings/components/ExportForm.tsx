import type { ReactElement } from 'react';

import { Banner, Chip, DateField, SectionLabel, SegmentedControl } from '@/components';
import { Inline, spacing, Stack, Text } from '@/design-system';
import { getNamedPeriod, PERIOD_NAMES } from '@/domain/export-periods';
import { useToday } from '@/hooks';
import { exportStrings as strings } from '@/strings/settings';

import type { ExportState } from '../hooks/useExport';

const SCOPE_OPTIONS = [
  { value: false, label: strings.all },
  { value: true, label: strings.businessOnly },
];

export function ExportForm({ state }: { state: ExportState }): ReactElement {
  const today = useToday();
  const { request, periodError, banner, changeRequest } = state;
  return (
    <>
      {banner && <Banner {...banner} />}
      <Text color="textSecondary">{strings.message}</Text>
      <Stack gap="sm">
        <SectionLabel label={strings.period} />
        <Inline wrap style={{ columnGap: spacing.sm }}>
          {PERIOD_NAMES.map((name) => {
            const period = getNamedPeriod(name, today);
            return (
              <Chip
                key={name}
                label={strings.periods[name]}
                isSelected={period.from === request.from && period.to === request.to}
                onPress={() => changeRequest(period)}
              />
            );
          })}
        </Inline>
        <DateField
          label={strings.from}
          value={request.from}
          onChange={(from) => changeRequest({ from })}
        />
        <DateField
          label={strings.to}
          value={request.to}
          error={periodError}
          onChange={(to) => changeRequest({ to })}
        />
      </Stack>
      <Stack gap="sm">
        <SectionLabel label={strings.include} />
        <SegmentedControl
          label={strings.include}
          options={SCOPE_OPTIONS}
          value={request.businessOnly}
          onChange={(businessOnly) => changeRequest({ businessOnly })}
        />
      </Stack>
    </>
  );
}
