import type { ReactElement } from 'react';

import type { DatePickerProps } from '@/device/device';

/** A modal dialog, like Android's date picker. */
export function BrowserDatePicker({
  value,
  maximumDate,
  onChange,
  onDismiss,
}: DatePickerProps): ReactElement {
  return (
    <dialog
      ref={(dialog) => dialog?.showModal()}
      aria-label="Date picker"
      onCancel={onDismiss}
      style={{ border: 0, borderRadius: 16, padding: 24, font: '16px system-ui' }}
    >
      <form
        action={(form) => onChange(String(form.get('date')))}
        style={{ display: 'grid', gap: 12 }}
      >
        <input
          type="date"
          name="date"
          aria-label="Picked date"
          defaultValue={value}
          max={maximumDate}
          required
          style={{ font: 'inherit', padding: 8 }}
        />
        <button type="submit">OK</button>
        <button type="button" onClick={onDismiss}>
          Cancel
        </button>
      </form>
    </dialog>
  );
}
