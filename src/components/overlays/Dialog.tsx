import { useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, radii, spacing, Stack, Text } from '@/design-system';
import { commonStrings } from '@/strings/common';

import type { Action } from '../core/action';
import { Button } from '../core/Button';
import { Input } from '../forms/Input';
import { Overlay, type OverlayProps } from './Overlay';

interface DialogProps extends OverlayProps {
  message: string;
  confirm: Action & { isDestructive?: boolean; isLoading?: boolean };
  /** A second choice, between the confirm and the cancel buttons. */
  alternative?: Action;
  cancelLabel?: string;
  /** Keeps the confirm button disabled until the user has typed this, in any letter case. */
  confirmationPhrase?: string;
  children?: ReactNode;
}

function DialogPanel({
  title,
  message,
  confirm,
  alternative,
  cancelLabel = commonStrings.cancel,
  confirmationPhrase = '',
  onClose,
  progress,
  children,
}: DialogProps & { progress: SharedValue<number> }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [typedText, setTypedText] = useState('');
  const isConfirmed = typedText.trim().toUpperCase() === confirmationPhrase.toUpperCase();
  const appearance = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ scale: interpolate(progress.get(), [0, 1], [0.96, 1]) }],
  }));

  return (
    <View
      pointerEvents="box-none"
      style={[styles.host, { marginTop: insets.top, marginBottom: insets.bottom }]}
    >
      <Animated.View style={[styles.panel, appearance]}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <Stack gap="sm">
            <Text role="heading" variant="heading">
              {title}
            </Text>
            <Text color="textSecondary">{message}</Text>
          </Stack>
          {children}
          {confirmationPhrase !== '' && (
            <Input
              label={commonStrings.typeToConfirm(confirmationPhrase)}
              value={typedText}
              onChangeText={setTypedText}
              autoCapitalize="characters"
              autoComplete="off"
              autoCorrect={false}
              enterKeyHint="done"
            />
          )}
          <Stack gap="sm">
            <Button
              variant={confirm.isDestructive ? 'destructive' : 'primary'}
              label={confirm.label}
              onPress={confirm.onPress}
              isLoading={confirm.isLoading}
              isDisabled={!isConfirmed}
            />
            {alternative && (
              <Button variant="secondary" isDisabled={confirm.isLoading} {...alternative} />
            )}
            <Button
              variant="text"
              size="medium"
              label={cancelLabel}
              onPress={onClose}
              isDisabled={confirm.isLoading}
            />
          </Stack>
        </ScrollView>
      </Animated.View>
    </View>
  );
}

/** Asks for a decision. It cannot be closed while its confirm action is loading. */
export function Dialog(props: DialogProps): ReactElement {
  function closeUnlessLoading(): void {
    if (!props.confirm.isLoading) props.onClose();
  }
  return (
    <Overlay {...props} onClose={closeUnlessLoading}>
      {(progress) => <DialogPanel {...props} progress={progress} />}
    </Overlay>
  );
}

const useStyles = createStyles(({ colors }) => ({
  host: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.lg },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 400,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  content: { gap: spacing.lg, padding: spacing.xl, paddingBottom: spacing.md },
}));
