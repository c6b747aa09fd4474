const isDigit = (codePoint: number) => /\p{Nd}/u.test(String.fromCodePoint(codePoint));

/** Unicode lays out every script's digits as a run from 0 to 9, so a digit's place in its run is its value. */
export const toAsciiDigits = (text: string): string =>
  text.replace(/\p{Nd}/gu, (digit) => {
    const codePoint = digit.codePointAt(0) ?? 0;
    let place = 0;
    while (isDigit(codePoint - place - 1)) place += 1;
    return String(place % 10);
  });

/** What Unicode does not split into a base and an accent, and the apostrophe that an iPhone types. */
const plainLetters: Record<string, string> = {
  ł: 'l',
  ø: 'o',
  đ: 'd',
  ħ: 'h',
  ı: 'i',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ς: 'σ',
  ð: 'd',
  '’': "'",
};

/** Text without letter case or accents, for searching. Hangul and kana keep their syllables. */
export const foldForSearch = (text: string): string =>
  text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .normalize('NFC')
    .toLowerCase()
    .replace(/[łøđħıßæœςð’]/g, (letter) => plainLetters[letter] ?? letter);

/** Orders by code unit, which unlike `localeCompare` is the same on every device. */
export const compareText = (a: string, b: string): number => (a < b ? -1 : Number(a > b));
