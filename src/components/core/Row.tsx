import { Children, createContext, use, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  Card,
  Divider,
  Icon,
  Inline,
  sizes,
  spacing,
  Stack,
  Text,
  Touchable,
  useTheme,
  type IconName,
} from '@/design-system';

import { SectionLabel } from './SectionLabel';

const ICON_COLUMN_WIDTH = 20 + spacing.md;

/** True for a row that follows another in its group, and so draws a divider above its text. */
const HasDividerContext = createContext(false);

export interface RowContentProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  value?: string;
  trailing?: ReactNode;
  isDestructive?: boolean;
  isDisabled?: boolean;
}

/** The layout of a row, without a role. Row and SwitchRow wrap it. */
export function RowContent({
  title,
  subtitle,
  icon,
  value,
  trailing,
  isDestructive = false,
  isDisabled = false,
}: RowContentProps): ReactElement {
  const { isLargeText } = useTheme();
  const hasDivider = use(HasDividerContext);
  const stateColor = isDisabled ? 'textSecondary' : isDestructive ? 'error' : undefined;
  const isLabel = value !== undefined && !icon;
  const TitleAndValue = isLargeText ? Stack : Inline;

  return (
    <View>
      {hasDivider && <Divider inset={icon ? ICON_COLUMN_WIDTH : 0} />}
      <Inline gap="md" style={styles.row}>
        {icon && <Icon name={icon} color={stateColor ?? 'accent'} />}
        <TitleAndValue flex={1} gap={isLargeText ? 'none' : 'lg'} justify="space-between">
          <Stack style={value !== undefined && !isLargeText ? styles.label : styles.shrink}>
            <Text
              weight={isLabel ? 'regular' : 'medium'}
              color={stateColor ?? (isLabel ? 'textSecondary' : 'text')}
            >
              {title}
            </Text>
            {subtitle ? (
              <Text variant="caption" color="textSecondary">
                {subtitle}
              </Text>
            ) : null}
          </Stack>
          {value !== undefined && (
            <Text
              isTabular
              weight={isLabel ? 'medium' : 'regular'}
              color={isLabel ? 'text' : 'textSecondary'}
              align={isLargeText ? 'left' : 'right'}
              style={styles.shrink}
            >
              {value}
            </Text>
          )}
        </TitleAndValue>
        {trailing}
      </Inline>
    </View>
  );
}

interface RowProps extends RowContentProps {
  /** Makes the row a button, with a chevron unless `trailing` is given (pass null for none). */
  onPress?: () => void;
}

export function Row({ onPress, ...content }: RowProps): ReactElement {
  if (!onPress) {
    // A label and its value are read together, unless a control has to stay reachable.
    return (
      <View accessible={!content.trailing}>
        <RowContent {...content} />
      </View>
    );
  }
  const { trailing = <Icon name="chevron-right" size={18} color="textSecondary" /> } = content;
  return (
    <Touchable disabled={content.isDisabled} onPress={onPress}>
      <RowContent {...content} trailing={trailing} />
    </Touchable>
  );
}

interface RowGroupProps {
  label?: string;
  /** Rows directly on the page or in a sheet, without a card. */
  isPlain?: boolean;
  children: ReactNode;
}

export function RowGroup({ label, isPlain = false, children }: RowGroupProps): ReactElement {
  const rows = Children.toArray(children).map((row, index) => (
    <HasDividerContext key={(row as ReactElement).key} value={index > 0}>
      {row}
    </HasDividerContext>
  ));
  return (
    <Stack gap={isPlain ? 'xs' : 'sm'}>
      {label && <SectionLabel label={label} />}
      {isPlain ? <View>{rows}</View> : <Card style={styles.card}>{rows}</Card>}
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.row, paddingVertical: spacing.md },
  label: { maxWidth: '65%' },
  shrink: { flexShrink: 1 },
  card: { paddingVertical: 2 },
});
