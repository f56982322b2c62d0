export const lightColors = {
  page: '#F7F7FC',
  /** The start of a gradient to `page`. Starting from `transparent` passes through grey on iOS. */
  transparentPage: '#F7F7FC00',
  card: '#FFFFFF',
  text: '#111827',
  muted: '#5B6779',
  line: '#E3E4EE',
  /** Border of inputs and other controls that need more contrast than `line`. */
  outline: '#C2C5D6',
  /** Brand colour for text and icons. */
  brand: '#2E1477',
  /** Brand colour for surfaces that carry `onFill` content. */
  brandFill: '#2E1477',
  brandTint: '#EEE9FB',
  accent: '#B81A5C',
  accentFill: '#D6246E',
  accentTint: '#FCE7F0',
  good: '#046C4E',
  goodFill: '#046C4E',
  goodTint: '#DCF7EA',
  warning: '#8A4B06',
  warningTint: '#FEF1CE',
  danger: '#B42318',
  dangerFill: '#B42318',
  dangerTint: '#FEE4E2',
  mutedTint: '#ECEDF4',
  star: '#D97706',
  avatarFill: '#6B3FDB',
  headerStart: '#2E1477',
  headerEnd: '#5326B8',
  onFill: '#FFFFFF',
  onFillMuted: '#DCD3F7',
  onFillTint: 'rgba(255, 255, 255, 0.16)',
  toast: '#15112B',
  onToast: '#FFFFFF',
  backdrop: 'rgba(17, 12, 38, 0.6)',
  photoBackdrop: '#000000',
  shadow: 'rgba(46, 20, 119, 0.08)',
  shadowStrong: 'rgba(30, 14, 80, 0.2)',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

/** A semantic colour. Each has a matching `…Tint` background. */
export type Tone = 'brand' | 'accent' | 'good' | 'warning' | 'danger' | 'muted';

export const darkColors: Colors = {
  ...lightColors,
  page: '#0F0C1B',
  transparentPage: '#0F0C1B00',
  card: '#1C1830',
  text: '#F3F2FA',
  muted: '#AAA7C2',
  line: '#322C4D',
  outline: '#514A73',
  brand: '#C4B2FF',
  brandFill: '#6B3FDB',
  brandTint: '#2C2252',
  accent: '#FF8FBC',
  accentTint: '#45132A',
  good: '#6EE7B7',
  goodTint: '#0E3327',
  warning: '#FCD34D',
  warningTint: '#3A2A08',
  danger: '#FDA29B',
  dangerTint: '#431512',
  mutedTint: '#2A2542',
  star: '#FBBF24',
  headerStart: '#22105A',
  headerEnd: '#43209A',
  toast: '#F3F2FA',
  onToast: '#111827',
  backdrop: 'rgba(0, 0, 0, 0.7)',
  shadow: 'rgba(0, 0, 0, 0.3)',
  shadowStrong: 'rgba(0, 0, 0, 0.6)',
};
