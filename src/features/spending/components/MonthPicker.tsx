import type { ReactElement } from 'react';

import { IconButton, OptionSheet, useOverlay } from '@/components';
import {
  createStyles,
  Icon,
  Inline,
  radii,
  sizes,
  spacing,
  Text,
  Touchable,
} from '@/design-system';
import { addMonths, formatMonth, type MonthKey } from '@/domain/dates';
import { useLocaleTag } from '@/hooks';
import { spendingStrings } from '@/strings/spending';

const strings = spendingStrings.month;

interface MonthPickerProps {
  month: MonthKey;
  /** Newest first. The arrows stop at either end. */
  months: readonly MonthKey[];
  onChange: (month: MonthKey) => void;
}

export function MonthPicker({ month, months, onChange }: MonthPickerProps): ReactElement {
  const styles = useStyles();
  const locale = useLocaleTag();
  const sheet = useOverlay();
  const label = formatMonth(month, locale);
  return (
    <Inline gap="sm" style={styles.row}>
      <IconButton
        icon="chevron-left"
        label={strings.previous}
        isDisabled={month === months[months.length - 1]}
        onPress={() => onChange(addMonths(month, -1))}
      />
      <Touchable aria-label={strings.current(label)} onPress={sheet.open} style={styles.pill}>
        <Text weight="semibold" maxScale={1.15} numberOfLines={1}>
          {label}
        </Text>
        <Icon name="chevron-down" size={16} color="textSecondary" />
      </Touchable>
      <IconButton
        icon="chevron-right"
        label={strings.next}
        isDisabled={month === months[0]}
        onPress={() => onChange(addMonths(month, 1))}
      />
      <OptionSheet
        {...sheet.props}
        title={strings.choose}
        options={months.map((value) => ({ value, label: formatMonth(value, locale) }))}
        value={month}
        onChange={onChange}
      />
    </Inline>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { paddingHorizontal: spacing.lg - 2, paddingBottom: spacing.sm },
  pill: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
}));
