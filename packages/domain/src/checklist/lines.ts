const LINE_BREAK = /\r\n|[\n\r\v\f\u0085\u2028\u2029]/;

const INVISIBLE_EDGES = /^[\s\u200b\u2060]+|[\u200b\u2060]+$/g;

// Word processors copy their bullets as \uf0b7 and \uf0a7. A dash or a number can also start an item, as in
// "-10° sleeping bag" or "1.5 l bottle", so there what follows decides.
const BULLETS =
  /^(?:(?:[•◦‣⁃∙·・･▪▫■□◻◼●○◆◇▶►➤☐☑☒✓✔✅⬜①-⑳\uf0b7\uf0a7]\ufe0f?|\[[ xX]?\]|[-–—*+]+(?=\s|$)|[-–—*](?=\p{L}))\s*)+/u;
const NUMBER = /^\(?\p{Nd}{1,3}[.)．）、](?:\s+|$|(?=\p{L}))/u;

const withoutBullets = (line: string) => line.replace(INVISIBLE_EDGES, '').replace(BULLETS, '').trim();

/** The items in typed or pasted text: one a line, without bullets, numbering, tick boxes or blank lines. */
export function readItemLines(text: string): string[] {
  const lines = text.split(LINE_BREAK).map(withoutBullets);
  // One number makes no numbered list: "1. Hilfe" is German for first aid.
  const isNumbered = lines.filter((line) => NUMBER.test(line)).length > 1;
  return lines.map((line) => (isNumbered ? withoutBullets(line.replace(NUMBER, '')) : line)).filter(Boolean);
}

/** An item is one line, though a chat message that it is made from may be several. */
export const asOneLine = (text: string): string =>
  text
    .split(LINE_BREAK)
    .map((line) => line.trim())
    .filter(Boolean)
    .join(' ');

/**
 * What is ready to be added when a field's text changes, or null while it is still being typed. Only a new
 * line break ends an item, and the Enter that confirms a Japanese or Korean composition makes none.
 */
export function finishedLines(before: string, after: string): string | null {
  const [was, is] = [before.split(LINE_BREAK), after.split(LINE_BREAK)];
  if (is.length <= was.length) return null;
  // Enter in the middle of an item adds it whole.
  return is.join('') === was.join('') ? before : after;
}
