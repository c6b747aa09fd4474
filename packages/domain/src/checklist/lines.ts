const LINE_BREAK = /\r\n|[\n\r\v\f\u0085\u2028\u2029]/;

const INVISIBLE_EDGES = /^[\s\u200b\u2060]+|[\u200b\u2060]+$/g;

/** Signs that are nothing but bullets. The last two are what word processors put on the clipboard. */
const BULLET = /[•◦‣⁃∙·・･▪▫■□◻◼●○◆◇▶►➤☐☑☒✓✔✅⬜\uf0b7\uf0a7]\ufe0f?|\[[ xX]?\]|[①-⑳]/;

/** These can also start an item, as in "-10° sleeping bag" or "1.5 l bottle", so what follows decides. */
const DASH_OR_NUMBER =
  /(?:[-–—*+>]+|\d{1,3}[.)]|\(\d{1,3}\))(?=\s|$)|[-–—*](?=\p{L})|\p{Nd}{1,3}[.)．）、](?=\p{L})/u;

const MARKERS = new RegExp(`^(?:(?:${BULLET.source}|${DASH_OR_NUMBER.source})\\s*)+`, 'u');

/** The items in typed or pasted text: one a line, without bullets, numbering, tick boxes or blank lines. */
export const readItemLines = (text: string): string[] =>
  text
    .split(LINE_BREAK)
    .map((line) => line.replace(INVISIBLE_EDGES, '').replace(MARKERS, '').trim())
    .filter(Boolean);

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
