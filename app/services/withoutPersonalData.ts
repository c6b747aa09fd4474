const personal = [/"[^]*"|“[^]*”/g, /\S+@\S+/g, /[\w.-]{20,}/g, /\d{6,}/g];

/** An error's message without quoted text, e-mail addresses, ids, tokens or codes. The stack says the rest. */
export const withoutPersonalData = (message: string): string =>
  personal.reduce((text, pattern) => text.replace(pattern, '[removed]'), message);
