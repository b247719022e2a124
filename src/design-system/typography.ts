import type { TextStyle } from 'react-native';

export const fontWeights = { regular: '400', medium: '500', semibold: '600', bold: '700' } as const;

export type FontWeight = keyof typeof fontWeights;

interface TextVariantSpec {
  size: number;
  lineHeight: number;
  weight: FontWeight;
  letterSpacing?: number;
  /** Upper bound of the system font scale. Large variants grow less, so that words still fit. */
  maxScale: number;
}

const textVariants = {
  caption: { size: 12, lineHeight: 16, weight: 'regular', maxScale: 2 },
  label: { size: 12, lineHeight: 16, weight: 'bold', letterSpacing: 1, maxScale: 2 },
  small: { size: 14, lineHeight: 20, weight: 'regular', maxScale: 2 },
  body: { size: 16, lineHeight: 24, weight: 'regular', maxScale: 2 },
  amount: { size: 18, lineHeight: 24, weight: 'semibold', maxScale: 1.8 },
  heading: { size: 20, lineHeight: 26, weight: 'bold', letterSpacing: -0.2, maxScale: 1.6 },
  header: { size: 24, lineHeight: 32, weight: 'bold', letterSpacing: -0.4, maxScale: 1.5 },
  title: { size: 32, lineHeight: 40, weight: 'bold', letterSpacing: -0.6, maxScale: 1.25 },
  display: { size: 48, lineHeight: 50, weight: 'bold', letterSpacing: -1.4, maxScale: 1 },
  hero: { size: 72, lineHeight: 80, weight: 'bold', letterSpacing: -2, maxScale: 1 },
} satisfies Record<string, TextVariantSpec>;

export type TextVariant = keyof typeof textVariants;

/** Returns the font style of `variant` at `fontScale`. Pair it with `allowFontScaling={false}`. */
export function getTextStyle(variant: TextVariant, fontScale: number): TextStyle {
  const spec: TextVariantSpec = textVariants[variant];
  const scale = Math.min(fontScale, spec.maxScale);
  return {
    fontFamily: 'Instrument Sans',
    fontWeight: fontWeights[spec.weight],
    fontSize: spec.size * scale,
    lineHeight: spec.lineHeight * scale,
    letterSpacing: spec.letterSpacing,
    textTransform: variant === 'label' ? 'uppercase' : undefined,
  };
}
