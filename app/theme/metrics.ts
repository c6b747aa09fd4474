export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = {
  input: 6,
  button: 8,
  card: 12,
  bubble: 14,
  sheet: 16,
  banner: 20,
  pill: 999,
} as const;

/** Milliseconds. */
export const motion = { quick: 150, regular: 220 } as const;

/** The least height and width of anything that can be tapped. */
export const THUMB_SIZE = 44;

/** Fills a phone, and is centred in a wide window. */
export const column = { width: '100%', maxWidth: 640, alignSelf: 'center' } as const;
