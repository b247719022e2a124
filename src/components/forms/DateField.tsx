import { useState, type ReactElement } from 'react';

import { formatDate, isIsoDate, toIsoDate } from '@/domain/dates';
import { useDevice } from '@/hooks';
import { commonStrings } from '@/strings/common';

import type { FieldProps } from './Field';
import { SelectField } from './SelectField';

interface DateFieldProps extends FieldProps {
  /** An ISO date, or '' for none. */
  value: string;
  maximumDate?: string;
  onChange: (value: string) => void;
  onOpen?: () => void;
}

export function DateField({
  value,
  maximumDate,
  onChange,
  onOpen,
  ...field
}: DateFieldProps): ReactElement {
  const device = useDevice();
  const [pickerDate, setPickerDate] = useState<string | null>(null);
  const hasDate = isIsoDate(value);

  return (
    <>
      <SelectField
        {...field}
        icon="calendar"
        value={hasDate ? formatDate(value, device.getLocale().languageTag) : ''}
        placeholder={commonStrings.chooseDate}
        onPress={() => {
          onOpen?.();
          setPickerDate(hasDate ? value : toIsoDate(Date.now()));
        }}
      />
      {pickerDate && (
        <device.DatePicker
          value={pickerDate}
          maximumDate={maximumDate}
          onChange={(date) => {
            setPickerDate(null);
            onChange(date);
          }}
          onDismiss={() => setPickerDate(null)}
        />
      )}
    </>
  );
}
