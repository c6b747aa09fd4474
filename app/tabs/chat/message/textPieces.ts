import { find } from 'linkifyjs';

interface Piece {
  text: string;
  url?: string;
}

/** Most messages cannot hold a link, and are spared the parser. */
const MAY_HOLD_LINK = /\.\p{L}{2}|:\/\//u;

/** A text cut at its web links. Any other scheme stays text. */
export function textPieces(text: string): Piece[] {
  const links = MAY_HOLD_LINK.test(text) ? find(text, 'url', { defaultProtocol: 'https' }) : [];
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
