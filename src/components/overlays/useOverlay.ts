import { useRef, useState } from 'react';

export interface OverlayControls {
  open(): void;
  /** Closes the overlay and runs `action` once it is gone, when iOS can present something else. */
  closeThen(action: () => void): void;
  /** Spread these on a BottomSheet or a Dialog. */
  props: { isVisible: boolean; onClose: () => void; onHidden: () => void };
}

export function useOverlay(): OverlayControls {
  const [isVisible, setIsVisible] = useState(false);
  const pendingAction = useRef<(() => void) | null>(null);
  return {
    open: () => setIsVisible(true),
    closeThen(action) {
      pendingAction.current = action;
      setIsVisible(false);
    },
    props: {
      isVisible,
      onClose: () => setIsVisible(false),
      onHidden() {
        const action = pendingAction.current;
        pendingAction.current = null;
        action?.();
      },
    },
  };
}
