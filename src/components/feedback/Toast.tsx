import {
  createContext,
  use,
  useEffect,
  useState,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  Icon,
  motion,
  radii,
  sizes,
  spacing,
  Text,
  tones,
  useAnnouncement,
  useTheme,
  type Tone,
} from '@/design-system';

import type { Action } from '../core/action';
import { Button } from '../core/Button';
import { toneIcons } from './tone-icons';

const DEFAULT_DURATION_MS = 3000;
/** An error has to be read and an action has to be reached. */
const LONG_DURATION_MS = 6000;

export interface ToastOptions {
  message: string;
  tone?: Tone;
  action?: Action;
  durationMs?: number;
}

const CurrentToastContext = createContext<ToastOptions | null>(null);
const SetToastContext = createContext<Dispatch<ToastOptions | null> | null>(null);
const SetModalCountContext = createContext<Dispatch<SetStateAction<number>> | null>(null);

/** Returns a function that shows a toast, replacing the current one. */
export function useToast(): (toast: ToastOptions) => void {
  const showToast = use(SetToastContext);
  if (!showToast) throw new Error('useToast requires a ToastProvider ancestor.');
  return showToast;
}

function Toast({ toast, onHide }: { toast: ToastOptions; onHide: () => void }): ReactElement {
  const { colors } = useTheme();
  const { message, tone = 'success', action } = toast;
  const { ink, tint } = tones[tone];

  return (
    <Animated.View
      role="status"
      testID="toast"
      entering={FadeInUp.duration(motion.fade.duration)}
      style={[
        styles.toast,
        {
          backgroundColor: colors[tint],
          borderColor: colors.divider,
          boxShadow: `0 6px 20px ${colors.shadow}`,
        },
      ]}
    >
      <Icon name={toneIcons[tone]} size={18} color={ink} />
      <Text variant="small" weight="semibold" style={styles.message}>
        {message}
      </Text>
      {action && (
        <Button
          variant="secondary"
          size="small"
          label={action.label}
          onPress={() => {
            onHide();
            action.onPress();
          }}
        />
      )}
    </Animated.View>
  );
}

function ToastHost(): ReactElement | null {
  const insets = useSafeAreaInsets();
  const toast = use(CurrentToastContext);
  const setToast = use(SetToastContext);
  return (
    toast && (
      <View
        pointerEvents={toast.action ? 'box-none' : 'none'}
        style={[styles.host, { top: insets.top + spacing.sm }]}
      >
        <Toast key={toast.message} toast={toast} onHide={() => setToast?.(null)} />
      </View>
    )
  );
}

/** Takes over the toast while it is mounted, because a native modal covers the app's own views. */
export function ModalToastHost(): ReactElement {
  const setModalCount = use(SetModalCountContext);
  useEffect(() => {
    setModalCount?.((count) => count + 1);
    return () => setModalCount?.((count) => count - 1);
  }, [setModalCount]);
  return <ToastHost />;
}

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [toast, setToast] = useState<ToastOptions | null>(null);
  const [modalCount, setModalCount] = useState(0);
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (!toast) return;
    const isLong = toast.action !== undefined || toast.tone === 'error';
    const durationMs = toast.durationMs ?? (isLong ? LONG_DURATION_MS : DEFAULT_DURATION_MS);
    const timer = setTimeout(() => setToast(null), durationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <SetToastContext value={setToast}>
      <SetModalCountContext value={setModalCount}>
        <CurrentToastContext value={toast}>
          {children}
          {modalCount === 0 && <ToastHost />}
        </CurrentToastContext>
      </SetModalCountContext>
    </SetToastContext>
  );
}

const styles = StyleSheet.create({
  host: { position: 'absolute', left: spacing.lg, right: spacing.lg, alignItems: 'center' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    minHeight: 60,
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderRadius: radii.card,
  },
  message: { flex: 1, paddingVertical: spacing.sm },
});
