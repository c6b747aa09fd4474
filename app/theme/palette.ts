const inBothModes = {
  inputEdge: '#85857F',
  dangerFill: '#B91C1C',
  /** Text on the banner, an avatar or the danger fill. */
  onDark: '#FFFFFF',
  onDarkMuted: '#D4D4D4',
  bannerChip: '#5A5A5A',
  bannerBottom: '#0A0A0A',
  shadow: '#00000040',
};

const light = {
  ...inBothModes,
  page: '#ECECE8',
  card: '#F6F6F3',
  quiet: '#E4E4DF',
  chip: '#DDDDD7',
  line: '#D6D6D0',
  text: '#0A0A0A',
  muted: '#5C5C5C',
  main: '#141414',
  onMain: '#FFFFFF',
  onMainMuted: '#C4C4C4',
  danger: '#B91C1C',
  success: '#166534',
  warning: '#854D0E',
  warningFill: '#FDF0C8',
  bannerTop: '#3A3A3A',
  scrim: '#0A0A0A73',
};

export type Palette = typeof light;

const dark: Palette = {
  ...inBothModes,
  page: '#000000',
  card: '#161616',
  quiet: '#242424',
  chip: '#2A2A2A',
  line: '#2E2E2E',
  text: '#F5F5F5',
  muted: '#A3A3A3',
  main: '#F2F2F2',
  onMain: '#0A0A0A',
  onMainMuted: '#4A4A4A',
  danger: '#FDA4AF',
  success: '#86EFAC',
  warning: '#FDE68A',
  warningFill: '#423619',
  bannerTop: '#2E2E2E',
  scrim: '#000000B3',
};

export const palettes = { light, dark };

export const tones = [
  'text',
  'muted',
  'danger',
  'success',
  'warning',
  'onMain',
  'onMainMuted',
  'onDark',
  'onDarkMuted',
] as const satisfies (keyof Palette)[];

/** The colours that text and icons may take. */
export type Tone = (typeof tones)[number];

export const categoryColors = {
  food: '#D2602F',
  transport: '#2F7FB8',
  lodging: '#8467C7',
  activity: '#4C8C4A',
  shopping: '#C2507F',
  other: '#7C7C76',
};

/** A faint wash of a `#RRGGBB` colour, to put behind an icon in that colour. */
export const washOf = (color: string): string => `${color}24`;
