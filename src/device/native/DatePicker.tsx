import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { Platform } from 'react-native';

import { BottomSheet, Button } from '@/components';
import { useTheme } from '@/design-system';
import { toIsoDate, toLocalDate } from '@/domain/dates';
import { commonStrings } from '@/strings/common';

import type { DatePickerProps } from '../device';

/** The library's component would reset the open dialog to `value` whenever a handler changes. */
function AndroidDatePicker({ value, maximumDate, onChange, onDismiss }: DatePickerProps): null {
  const reportDate = useEffectEvent((date: Date) => onChange(toIsoDate(date.getTime())));
  const reportDismissal = useEffectEvent(onDismiss);

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: toLocalDate(value),
      maximumDate: maximumDate ? toLocalDate(maximumDate) : undefined,
      onValueChange: (_event, date) => reportDate(date),
      onDismiss: () => reportDismissal(),
    });
    return () => void DateTimePickerAndroid.dismiss('date');
  }, [value, maximumDate]);

  return null;
}

/** The iOS calendar has no dialog of its own, and reports every turn of its month wheel. */
function IosDatePicker({ value, maximumDate, onChange, onDismiss }: DatePickerProps): ReactElement {
  const { colors } = useTheme();
  const [selectedDate, setSelectedDate] = useState(value);
  return (
    <BottomSheet isVisible title={commonStrings.chooseDate} onClose={onDismiss}>
      <DateTimePicker
        mode="date"
        display="inline"
        accentColor={colors.accent}
        value={toLocalDate(selectedDate)}
        maximumDate={maximumDate ? toLocalDate(maximumDate) : undefined}
        onValueChange={(_event, date) => setSelectedDate(toIsoDate(date.getTime()))}
      />
      <Button label={commonStrings.done} onPress={() => onChange(selectedDate)} />
    </BottomSheet>
  );
}

export const DatePicker = Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker;
