import type { ReactElement, ReactNode } from 'react';

import { RowGroup, SwitchRow } from '@/components';
import type { Bookkeeping } from '@/domain/records';
import { spendingStrings } from '@/strings/spending';

import { CategoryRow } from './CategoryRow';
import { TextRow } from './TextRow';
import { TypeRow } from './TypeRow';

const strings = spendingStrings.fields;

const MAX_NOTE_LENGTH = 500;

interface BookkeepingGroupProps {
  value: Bookkeeping;
  onChange: (value: Bookkeeping) => void;
  label?: string;
  /** Rows that precede the group's own. */
  children?: ReactNode;
}

/** Category, type, business and note, in one card. */
export function BookkeepingGroup({
  value: { category, type, isBusiness, note },
  onChange,
  label = strings.group,
  children,
}: BookkeepingGroupProps): ReactElement {
  function applyChanges(changes: Partial<Bookkeeping>): void {
    onChange({ category, type, isBusiness, note, ...changes });
  }

  return (
    <RowGroup label={label}>
      {children}
      <CategoryRow value={category} onChange={(next) => applyChanges({ category: next })} />
      <TypeRow value={type} onChange={(next) => applyChanges({ type: next })} />
      <SwitchRow
        icon="briefcase-business"
        title={strings.business}
        value={isBusiness}
        onValueChange={(next) => applyChanges({ isBusiness: next })}
      />
      <TextRow
        icon="sticky-note"
        title={strings.note}
        prompt={strings.notePrompt}
        value={note}
        maxLength={MAX_NOTE_LENGTH}
        autoCapitalize="sentences"
        onChange={(next) => applyChanges({ note: next })}
      />
    </RowGroup>
  );
}
