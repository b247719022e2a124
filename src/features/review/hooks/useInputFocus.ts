import { useState } from 'react';
import { Keyboard, type TextInputInstance } from 'react-native';

import type { CaptureKind, CardData, ReceiptFormValues } from '@/domain/records';

export interface InputFocus {
  registerInput(path: string, input: TextInputInstance | null): void;
  isLastInput(path: string): boolean;
  /** Closes the keyboard after the last input. */
  focusNext(path: string): void;
  focusFirst(matches: (path: string) => boolean): void;
}

/** The entries of a list field as the form shows them: an empty list has one empty input. */
export function getShownEntries(entries: string[]): string[] {
  return entries.length > 0 ? entries : [''];
}

/** The paths of the text inputs, top to bottom. */
function listInputPaths(kind: CaptureKind, values: ReceiptFormValues & CardData): string[] {
  if (kind === 'receipt') {
    const itemPaths = values.items.flatMap((_item, index) =>
      ['name', 'qty', 'amount'].map((column) => `items.${index}.${column}`),
    );
    return ['total', 'merchant', 'tax', 'paymentMethod', ...itemPaths];
  }
  const contactPaths = (['phones', 'emails'] as const).flatMap((name) =>
    getShownEntries(values[name]).map((_entry, index) => `${name}.${index}`),
  );
  return ['fullName', 'company', 'title', ...contactPaths, 'website', 'address'];
}

export function useInputFocus(kind: CaptureKind, values: ReceiptFormValues & CardData): InputFocus {
  const [inputs] = useState(() => new Map<string, TextInputInstance | null>());
  const paths = listInputPaths(kind, values);

  function focusInput(path: string | undefined): void {
    if (path === undefined) Keyboard.dismiss();
    else inputs.get(path)?.focus();
  }

  return {
    registerInput: (path, input) => void inputs.set(path, input),
    isLastInput: (path) => path === paths[paths.length - 1],
    focusNext: (path) => focusInput(paths[paths.indexOf(path) + 1]),
    focusFirst: (matches) => focusInput(paths.find(matches)),
  };
}
