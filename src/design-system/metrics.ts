export const spacing = {
  none: 0,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  xxxl: 32,
  huge: 40,
} as const;

export type Spacing = keyof typeof spacing;

export const radii = { sm: 8, control: 12, card: 16, input: 20, sheet: 24, pill: 999 } as const;

export const sizes = {
  touchTarget: 44,
  row: 48,
  thumbnail: 40,
  tabBar: 60,
  /** Keeps lines readable on tablets and unfolded phones. */
  maxContentWidth: 640,
} as const;

export const opacities = { pressed: 0.75, disabled: 0.45 } as const;
