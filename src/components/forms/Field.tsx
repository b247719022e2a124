import type { ReactElement, ReactNode } from 'react';
import type { ViewStyle } from 'react-native';

import {
  Icon,
  Inline,
  radii,
  sizes,
  spacing,
  Stack,
  Text,
  useAnnouncement,
  useTheme,
} from '@/design-system';

export interface FieldProps {
  label: string;
  /** One caption is shown: `error` outranks `warning`, which outranks `hint`. */
  error?: string;
  warning?: string;
  hint?: string;
}

/** Returns the outline that every text-like control shares. */
export function useControlStyle(field: Omit<FieldProps, 'label'>, isFocused: boolean): ViewStyle {
  const { colors } = useTheme();
  const stateColor =
    (field.error && colors.error) ||
    (isFocused && colors.accent) ||
    (field.warning && colors.warning);
  const borderWidth = stateColor ? 2 : 1;
  return {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.row + 2,
    // The padding absorbs the thicker border, so that the text does not move.
    paddingHorizontal: spacing.lg - borderWidth,
    paddingVertical: 2 - borderWidth,
    borderWidth,
    borderColor: stateColor || colors.border,
    borderRadius: radii.input,
    backgroundColor: colors.card,
  };
}

/** A label above a control and a caption below it. */
export function Field({
  label,
  error,
  warning,
  hint,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  useAnnouncement(error);
  const caption = error || warning || hint;
  const color = error ? 'error' : warning ? 'warning' : 'textSecondary';
  return (
    <Stack gap="xs">
      <Text aria-hidden variant="small" weight="medium" style={{ marginStart: spacing.xs }}>
        {label}
      </Text>
      {children}
      {caption ? (
        <Inline gap="xs" style={{ marginStart: spacing.xs }}>
          {color !== 'textSecondary' && (
            <Icon
              isInline
              name={error ? 'circle-alert' : 'triangle-alert'}
              size={14}
              color={color}
            />
          )}
          <Text
            role={error ? 'alert' : undefined}
            variant="caption"
            weight={color === 'textSecondary' ? 'regular' : 'medium'}
            color={color}
            style={{ flex: 1 }}
          >
            {caption}
          </Text>
        </Inline>
      ) : null}
    </Stack>
  );
}
