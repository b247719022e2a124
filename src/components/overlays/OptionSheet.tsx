import type { ReactElement } from 'react';

import { Icon, Touchable } from '@/design-system';

import { RowContent, RowGroup } from '../core/Row';
import type { Option } from '../forms/option';
import { BottomSheet } from './BottomSheet';
import type { OverlayProps } from './Overlay';

interface OptionSheetProps<Value> extends OverlayProps {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A sheet for choosing one of a few options. It closes after the choice. */
export function OptionSheet<Value>({
  options,
  value,
  onChange,
  ...sheet
}: OptionSheetProps<Value>): ReactElement {
  return (
    <BottomSheet {...sheet}>
      <RowGroup isPlain>
        {options.map((option) => (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={option.value === value}
            haptic="tick"
            onPress={() => {
              onChange(option.value);
              sheet.onClose();
            }}
          >
            <RowContent
              title={option.label}
              trailing={option.value === value && <Icon name="check" color="accent" />}
            />
          </Touchable>
        ))}
      </RowGroup>
    </BottomSheet>
  );
}
