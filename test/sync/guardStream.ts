const HEADER_BYTES = 5;
const LONGEST_MESSAGE = 64_000;
/** The emulator sends a message in one go, so the rest of one that takes this long will never come. */
const LONGEST_GAP_MS = 1000;
const LONGEST_SILENCE_MS = 8000;

/** How many of these bytes are whole gRPC messages, or null when a header among them makes no sense. */
function wholeLength(bytes: Buffer): number | null {
  let start = 0;
  while (start + HEADER_BYTES <= bytes.length) {
    const size = bytes.readUInt32BE(start + 1);
    if (bytes[start] !== 0 || size === 0 || size > LONGEST_MESSAGE) return null;
    if (start + HEADER_BYTES + size > bytes.length) break;
    start += HEADER_BYTES + size;
  }
  return start;
}

/**
 * Passes on a listeners' stream, and ends it where the emulator may have gone wrong, so that the SDK resumes it.
 * The emulator can miss a write as a listener starts, and mix up two messages that it sends at once.
 * The SDK would read a length of gigabytes from those, take it for a spent quota, and wait a minute.
 */
export function guardStream(pass: (bytes: Buffer) => void, end: () => void) {
  let held = Buffer.alloc(0);
  let silence: NodeJS.Timeout | undefined;
  return (bytes: Buffer) => {
    clearTimeout(silence);
    held = Buffer.concat([held, bytes]);
    const length = wholeLength(held);
    if (length === null) return end();
    const isWhole = length === held.length;
    silence = setTimeout(end, isWhole ? LONGEST_SILENCE_MS : LONGEST_GAP_MS).unref();
    if (!isWhole) return;
    pass(held);
    held = Buffer.alloc(0);
  };
}
