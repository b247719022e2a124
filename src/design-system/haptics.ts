import * as Haptics from 'expo-haptics';

const feedbackByKind = {
  tick: () => Haptics.selectionAsync(),
  impact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

export type HapticKind = keyof typeof feedbackByKind;

export function playHaptic(kind: HapticKind): void {
  // A device without a vibration motor rejects, which must not fail the action itself.
  feedbackByKind[kind]().catch(() => undefined);
}
