import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles, Divider, Inline, radii, spacing, Stack, Text } from '@/design-system';
import { spreadsheetChoiceStrings as strings } from '@/strings/onboarding';

const COLUMN_WEIGHTS = [2, 4, 2];
const CELL_WIDTHS = [
  ['70%', '75%', '60%'],
  ['70%', '50%', '45%'],
] as const;

/** A picture of the spreadsheet that "Create new" makes. */
export function SpreadsheetPreview(): ReactElement {
  const styles = useStyles();
  const label = { variant: 'caption', weight: 'semibold', maxScale: 1 } as const;
  return (
    <Stack gap="sm">
      <View aria-hidden style={styles.sheet}>
        <Inline style={[styles.row, styles.headerRow]}>
          {strings.previewColumns.map((column, index) => (
            <Text key={column} {...label} color="accent" style={{ flex: COLUMN_WEIGHTS[index] }}>
              {column}
            </Text>
          ))}
        </Inline>
        {CELL_WIDTHS.map((widths) => (
          <View key={widths.join()}>
            <Inline style={styles.row}>
              {widths.map((width, index) => (
                <Stack key={width} flex={COLUMN_WEIGHTS[index]}>
                  <View style={[styles.cellText, { width }]} />
                </Stack>
              ))}
            </Inline>
            <Divider />
          </View>
        ))}
        <Inline justify="space-between" style={styles.row}>
          {strings.previewTabs.map((tab, index) => (
            <Text key={tab} {...label} color={index === 0 ? 'accent' : 'textSecondary'}>
              {tab}
            </Text>
          ))}
        </Inline>
      </View>
      <Text variant="caption" color="textSecondary" align="center">
        {strings.previewCaption}
      </Text>
    </Stack>
  );
}

const useStyles = createStyles(({ colors }) => ({
  sheet: { overflow: 'hidden', borderRadius: radii.card, backgroundColor: colors.card },
  row: { height: 36, paddingHorizontal: spacing.md },
  headerRow: { backgroundColor: colors.accentTint },
  cellText: { height: 8, borderRadius: radii.pill, backgroundColor: colors.divider },
}));
