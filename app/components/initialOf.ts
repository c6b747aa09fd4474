// Hermes has no Intl.Segmenter. This takes a flag, or a character with the marks, skin tones, tags and
// joined characters that belong to it.
const FIRST_SYMBOL =
  /^(?:[\u{1F1E6}-\u{1F1FF}]{2}|.(?:\p{M}|[\u{1F3FB}-\u{1F3FF}]|[\u{E0020}-\u{E007F}]|\u200D.)*)/u;

export function initialOf(name: string): string {
  const symbol = FIRST_SYMBOL.exec(name.trim().normalize())?.[0] ?? '?';
  const capital = symbol.toUpperCase();
  return capital.length === symbol.length ? capital : symbol;
}
