import type { ReactElement } from 'react';

import { BottomSheet, Row, RowContent, RowGroup, useOverlay } from '@/components';
import { Icon, Touchable } from '@/design-system';
import { TRANSACTION_TYPES, type TransactionType } from '@/domain/records';
import { spendingStrings as strings } from '@/strings/spending';

import { TYPE_ICONS } from '../appearance';

interface TypeRowProps {
  value: TransactionType;
  onChange: (type: TransactionType) => void;
}

export function TypeRow({ value, onChange }: TypeRowProps): ReactElement {
  const sheet = useOverlay();
  return (
    <>
      <Row
        icon={TYPE_ICONS[value]}
        title={strings.fields.type}
        value={strings.types[value]}
        onPress={sheet.open}
      />
      <BottomSheet {...sheet.props} title={strings.fields.type}>
        <RowGroup isPlain>
          {TRANSACTION_TYPES.map((type) => (
            <Touchable
              key={type}
              role="radio"
              aria-checked={type === value}
              haptic="tick"
              onPress={() => {
                onChange(type);
                sheet.props.onClose();
              }}
            >
              <RowContent
                icon={TYPE_ICONS[type]}
                title={strings.types[type]}
                subtitle={strings.typeEffects[type]}
                trailing={type === value && <Icon name="check" color="accent" />}
              />
            </Touchable>
          ))}
        </RowGroup>
      </BottomSheet>
    </>
  );
}
