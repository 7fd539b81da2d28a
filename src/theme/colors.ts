export type Tone = 'neutral' | 'brand' | 'success' | 'info' | 'warning' | 'danger' | 'demo';

export interface ToneColors {
  fill: string;
  border: string;
  text: string;
}

export const lightColors = {
  background: '#EFF4EB',
  surface: '#FFFFFF',
  input: '#E7EEE0',
  summary: '#D7E0CF',
  statTile: '#D1D9CB',
  selected: '#E8F5E9',
  onSelected: '#3F522E',
  highlight: '#F1F8E9',
  text: '#21281B',
  secondaryText: '#4A4A4A',
  mutedText: '#5A6E49',
  primary: '#4D6E33',
  onPrimary: '#FFFFFF',
  button: '#91B275',
  onButton: '#21281B',
  disabled: '#E4E6E2',
  onDisabled: '#7C8277',
  outline: '#789469',
  divider: '#D2D9CB',
  error: '#B3261E',
  onError: '#FFFFFF',
  warningBar: '#A8690A',
  warningText: '#8A5C0A',
  /** Toasts and the offline banner. */
  inverse: '#21281B',
  onInverse: '#FFFFFF',
  inverseAction: '#B9D3A0',
  backdrop: 'rgba(17, 21, 14, 0.55)',
  /** The camera and full-screen photos. */
  mediaBackground: '#11150E',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  background: '#141911',
  surface: '#1F261A',
  input: '#2C3625',
  summary: '#303D27',
  statTile: '#2C3625',
  selected: '#2F4426',
  onSelected: '#D3E8BF',
  highlight: '#27341F',
  text: '#ECF2E6',
  secondaryText: '#C3CBBC',
  mutedText: '#A9BC98',
  primary: '#A9CC8A',
  onPrimary: '#17220E',
  button: '#91B275',
  onButton: '#17220E',
  disabled: '#2D322A',
  onDisabled: '#8D9487',
  outline: '#789469',
  divider: '#39442F',
  error: '#F2A19A',
  onError: '#4A0D09',
  warningBar: '#E0A23C',
  warningText: '#F0C274',
  inverse: '#3B4832',
  onInverse: '#FFFFFF',
  inverseAction: '#C9E2B1',
  backdrop: 'rgba(0, 0, 0, 0.65)',
  mediaBackground: '#11150E',
};

export const lightTones: Record<Tone, ToneColors> = {
  neutral: { fill: '#EEF1EB', border: '#D6DCCD', text: '#21281B' },
  brand: { fill: '#E9F5E6', border: '#91B275', text: '#305535' },
  success: { fill: '#E5F6E5', border: '#5CB85C', text: '#1E5F1E' },
  info: { fill: '#E4F0FF', border: '#3F8AE0', text: '#114A9F' },
  warning: { fill: '#FFF7E6', border: '#F6C343', text: '#8A5C0A' },
  danger: { fill: '#FBE9E9', border: '#E55353', text: '#8A1C1C' },
  demo: { fill: '#F2E8FB', border: '#AA68C7', text: '#5A2E7A' },
};

export const darkTones: Record<Tone, ToneColors> = {
  neutral: { fill: '#2D3329', border: '#56604E', text: '#ECF2E6' },
  brand: { fill: '#2A3A22', border: '#789469', text: '#CBE4B5' },
  success: { fill: '#1E3A20', border: '#4E9E4E', text: '#B4E6B4' },
  info: { fill: '#1A2E47', border: '#3F8AE0', text: '#B5D5FB' },
  warning: { fill: '#3B2F12', border: '#C99A2B', text: '#F5D48F' },
  danger: { fill: '#421F1D', border: '#D45B55', text: '#F8BDB8' },
  demo: { fill: '#35223F', border: '#AA68C7', text: '#E3C6F5' },
};
