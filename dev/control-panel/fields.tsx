import { useSyncExternalStore, type ReactElement, type ReactNode } from 'react';

import type { PhoneControls } from '../phone-controls';
import { getPhoneState, subscribeToPhoneState, type PhoneState } from '../phone-state';

export function usePhoneState(): PhoneState {
  return useSyncExternalStore(subscribeToPhoneState, getPhoneState);
}

export function Section({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <section>
      <h2>{title}</h2>
      {children}
    </section>
  );
}

interface FieldProps<Value> {
  label: string;
  value: Value;
  onChange(value: NoInfer<Value>): void;
}

export function Select<Value extends string>({
  label,
  value,
  options,
  onChange,
}: FieldProps<Value> & { options: readonly Value[] }): ReactElement {
  return (
    <label>
      {label}
      <select value={value} onChange={(event) => onChange(event.target.value as Value)}>
        {options.map((option) => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}

export function Checkbox({ label, value, onChange }: FieldProps<boolean>): ReactElement {
  return (
    <label>
      {label}
      <input type="checkbox" checked={value} onChange={(event) => onChange(event.target.checked)} />
    </label>
  );
}

export function TextInput({ label, value, onChange }: FieldProps<string>): ReactElement {
  return (
    <label>
      {label}
      <input type="text" value={value} onChange={(event) => onChange(event.target.value)} />
    </label>
  );
}

export interface SectionProps {
  getControls(): PhoneControls;
}
