export const lightColors = {
  page: '#F5F5FA',
  card: '#FFFFFF',
  fill: '#EBEBF0',
  divider: '#E1E1E6',
  /** Outlines a control at 3:1 against the page and a card. */
  border: '#8A8A93',
  text: '#1A1A1E',
  textSecondary: '#5E5E64',
  accent: '#16734C',
  accentTint: '#E3F5EC',
  /** Text and icons on a solid accent or error fill. */
  onAccent: '#FFFFFF',
  warning: '#A34D00',
  warningTint: '#FFF5E5',
  error: '#B83232',
  errorTint: '#FDECEC',
  info: '#1D5FAD',
  infoTint: '#E8F2FF',
  /** The selected part of a segmented control, and surfaces in illustrations. */
  raised: '#FFFFFF',
  /** A drawn paper slip and its print, the same in both modes. */
  paper: '#FFFFFF',
  paperInk: '#1A1A1E',
  shadow: 'rgba(10, 10, 12, 0.16)',
  scrim: 'rgba(10, 10, 12, 0.5)',
  /** The camera, the crop screen and the image viewer are dark in both modes. */
  media: '#000000',
  onMedia: '#FFFFFF',
  mediaScrim: 'rgba(0, 0, 0, 0.6)',
  /** Marks on a photo of paper, which is light in both modes. */
  onPaper: '#16A06A',
};

export type ColorName = keyof typeof lightColors;
export type Colors = Record<ColorName, string>;

export const darkColors: Colors = {
  ...lightColors,
  page: '#0A0A0C',
  card: '#14141A',
  fill: '#1E1E26',
  divider: '#2A2A35',
  border: '#6A6777',
  text: '#F0ECE4',
  textSecondary: '#918D9B',
  accent: '#7DD3A8',
  accentTint: '#1D382D',
  onAccent: '#0A0A0C',
  warning: '#F2994A',
  warningTint: '#3D2A1A',
  error: '#F06A6A',
  errorTint: '#351616',
  info: '#5D9CEC',
  infoTint: '#1F2C3D',
  raised: '#32323E',
  scrim: 'rgba(0, 0, 0, 0.7)',
};

// prettier-ignore
export const chartColors = {
  light: ['#027493', '#724AAB', '#A23E7C', '#2F60B2', '#BC4C31', '#628202', '#A17904', '#02736E'],
  dark: ['#58CEF8', '#C9ACFF', '#F59ECF', '#98BFFE', '#FFA28A', '#ACCB73', '#F1C45E', '#67D2CC'],
};

/** What a colour means: each tone is an ink on its own tint. */
export const tones = {
  neutral: { ink: 'textSecondary', tint: 'fill' },
  success: { ink: 'accent', tint: 'accentTint' },
  info: { ink: 'info', tint: 'infoTint' },
  warning: { ink: 'warning', tint: 'warningTint' },
  error: { ink: 'error', tint: 'errorTint' },
} as const satisfies Record<string, { ink: ColorName; tint: ColorName }>;

export type Tone = keyof typeof tones;
