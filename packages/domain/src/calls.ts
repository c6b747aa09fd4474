import { z } from 'zod';
import { inviteCodeSchema } from './inviteCode';
import { maxCount, maxLength } from './limits';
import { countryCodeSchema, idSchema, noteSchema, pointSchema, requiredText } from './records/fields';
import type { RecordOf, SharedCollection } from './records/kinds';
import type { Leg } from './records/leg';
import { type Profile, type Trip, tripDetailsSchema } from './records/owned';
import { toAsciiDigits } from './text';

export const emailSchema = z
  .string()
  .normalize('NFKC')
  .trim()
  .toLowerCase()
  .pipe(z.email('Enter one e-mail address, like name@example.com').max(254, 'That address is too long'));

export const signInCodeSchema = z
  .string()
  .transform((text) => toAsciiDigits(text).replace(/[\s-]/g, ''))
  .pipe(z.string().regex(/^\d{6}$/, 'Enter the 6 digits from the e-mail'));

const fields = z.record(z.string(), z.unknown());

/** Only the envelope. The contents are judged edit by edit, so that a bad one cannot sink its batch. */
const sharedEditSchema = z.object({
  sequence: z.int().positive(),
  collection: z.string(),
  recordId: z.string(),
  changes: fields,
  initial: fields.nullish(),
  at: z.int(),
  seen: z.int(),
});
export type SharedEdit = z.infer<typeof sharedEditSchema>;

const legEndSchema = pointSchema.extend({ stopId: idSchema, countryCode: countryCodeSchema.nullable() });
export type LegEnd = z.infer<typeof legEndSchema>;

const inTrip = z.object({ tripId: idSchema });

/** The input of each callable function. */
export const callInputs = {
  requestCode: z.object({ email: emailSchema }),
  verifyCode: z.object({ email: emailSchema, code: signInCodeSchema }),
  deleteAccount: z.object({}),
  createTrip: inTrip.extend({ authorId: idSchema, details: tripDetailsSchema, at: z.int() }),
  joinTrip: z.object({ code: inviteCodeSchema }),
  leaveTrip: inTrip,
  deleteTrip: inTrip,
  removeMember: inTrip.extend({ userId: idSchema }),
  transferOwnership: inTrip.extend({ userId: idSchema }),
  applyEdits: inTrip.extend({
    authorId: idSchema,
    /** Names the run of the app that numbered these edits. */
    writerId: idSchema,
    edits: z.array(sharedEditSchema).min(1).max(maxCount.editsPerRequest),
  }),
  /** With a query, `near` biases the search. Alone, it asks what is nearby. */
  placeSearch: z
    .object({
      query: requiredText(maxLength.search, 'Type a place to look for').nullish(),
      near: pointSchema.nullish(),
      language: z
        .string()
        .regex(/^[a-z]{2,3}$/)
        .nullish(),
    })
    .refine(({ query, near }) => Boolean(query ?? near), 'Type a place to look for'),
  travelTime: inTrip.extend({ from: legEndSchema, to: legEndSchema, afresh: z.boolean() }),
  reportMessage: inTrip.extend({ messageId: idSchema, note: noteSchema }),
};

export interface Place {
  name: string;
  city: string | null;
  /** A second line that tells places of the same name apart. */
  detail: string;
  lat: number;
  lng: number;
  countryCode: string | null;
  timeZone: string;
}

interface EditVerdict {
  /** Why the edit was refused, in words for its author; null when it was accepted. */
  refusal: string | null;
  record: RecordOf<SharedCollection> | null;
}

interface CallResults {
  verifyCode: { token: string; profile: Profile };
  createTrip: { trip: Trip };
  joinTrip: { trip: Trip };
  applyEdits: { verdicts: EditVerdict[] };
  placeSearch: { places: Place[]; attribution: string };
  /** Null for a pair that takes no route: across a border, or twice the same place. */
  travelTime: { leg: Leg | null };
}

export type CallName = keyof typeof callInputs;
export type CallInput<Name extends CallName> = z.input<(typeof callInputs)[Name]>;
export type CallResult<Name extends CallName> = Name extends keyof CallResults ? CallResults[Name] : object;
export type CallReply<Name extends CallName> = CallResult<Name> & { serverTime: number };
