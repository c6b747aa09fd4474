import { z } from 'zod';

/** No 0, O, 1, I or L, which are misread for each other. */
export const INVITE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
export const INVITE_CODE_LENGTH = 8;

const wholeCode = new RegExp(`^[${INVITE_ALPHABET}]{${INVITE_CODE_LENGTH}}$`);
const half = `([${INVITE_ALPHABET}]{4})`;
const codeInText = new RegExp(`(?<![A-Z0-9])${half}-?${half}(?![A-Z0-9])`, 'gi');

export const inviteCodeSchema = z.string().regex(wholeCode);

export const showInviteCode = (code: string): string => `${code.slice(0, 4)}-${code.slice(4)}`;

/** The code in what was typed, or in a pasted invitation, which names it last. */
export function readInviteCode(text: string): string | null {
  const plain = text.normalize('NFKC').replace(/[‐-―−ー]/g, '-');
  const typed = plain.replace(/[\s\u200b-\u200f-]/g, '').toUpperCase();
  if (wholeCode.test(typed)) return typed;

  // Words such as "weekends" fit the alphabet too, so in a sentence a code has a digit or is in capitals.
  const found = [...plain.matchAll(codeInText)].findLast(
    ([word]) => /\d/.test(word) || word === word.toUpperCase(),
  );
  return found ? `${found[1]}${found[2]}`.toUpperCase() : null;
}

export interface Invite {
  code: string;
  tripId: string;
  createdBy: string;
  expiresAt: number;
  revoked: boolean;
}
