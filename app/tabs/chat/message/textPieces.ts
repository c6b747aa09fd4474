import { find } from 'linkifyjs';

interface Piece {
  text: string;
  url?: string;
}

/** Most messages cannot hold a link, and are spared the parser. */
const MAY_HOLD_LINK = /\.\p{L}{2}|:\/\//u;

/** Japanese, Chinese and Korean go on after a link with no space, which the parser takes for more of the link. */
const PUNCTUATION_OR_EMOJI = /[、。〈-】！（），：；？“”…\u2600-\u27bf\u{1f000}-\u{1faff}]/gu;
const WORD_AFTER_ENDING = /(\.[a-z]{2,})[\u3040-\u9fff\uac00-\ud7af]/gi;

/** Keeps every other character at its place. */
const withSpacesAfterLinks = (text: string) =>
  text.replace(PUNCTUATION_OR_EMOJI, (mark) => ' '.repeat(mark.length)).replace(WORD_AFTER_ENDING, '$1 ');

/** A text cut at its web links. Any other scheme stays text. */
export function textPieces(text: string): Piece[] {
  const links = MAY_HOLD_LINK.test(text)
    ? find(withSpacesAfterLinks(text), 'url', { defaultProtocol: 'https' })
    : [];
  const pieces: Piece[] = [];
  let done = 0;
  for (const { start, end, value, href } of links) {
    if (!/^https?:\/\//i.test(href)) continue;
    // Android matches a scheme by its exact letters, and a keyboard capitalises the first.
    pieces.push(
      { text: text.slice(done, start) },
      { text: value, url: href.replace(/^\w+/, (scheme) => scheme.toLowerCase()) },
    );
    done = end;
  }
  return [...pieces, { text: text.slice(done) }].filter((piece) => piece.text);
}
