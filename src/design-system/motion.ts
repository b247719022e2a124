/** Reanimated skips to the end state of these when the system's reduce-motion setting is on. */
export const motion = {
  press: { duration: 100 },
  fade: { duration: 180 },
  spring: { damping: 20, stiffness: 200, mass: 0.7, overshootClamping: true },
  pressedScale: 0.98,
} as const;
