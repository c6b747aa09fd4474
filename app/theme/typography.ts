export const TITLE_FONT = 'Fraunces_600SemiBold';

export const titleSizes = {
  display: { fontSize: 32, lineHeight: 40 },
  title: { fontSize: 24, lineHeight: 30 },
  heading: { fontSize: 20, lineHeight: 26 },
} as const;

export const textSizes = {
  body: { fontSize: 16, lineHeight: 22 },
  small: { fontSize: 14, lineHeight: 19 },
  caption: { fontSize: 12, lineHeight: 16 },
} as const;

export const weights = {
  medium: { fontWeight: '500' },
  bold: { fontWeight: '700' },
} as const;
