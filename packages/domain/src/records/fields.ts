import { z } from 'zod';
import { maxLength } from '../limits';

export const idSchema = z.string().regex(/^[A-Za-z0-9][A-Za-z0-9-]{0,63}$/);

export const daySchema = z.iso.date('Choose a date');

export const clockTimeSchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Choose a time');

export const countryCodeSchema = z.string().regex(/^[A-Z]{3}$/);

export const pointSchema = z.object({ lat: z.number().min(-90).max(90), lng: z.number().min(-180).max(180) });
export type Point = z.infer<typeof pointSchema>;

const boundedText = (limit: number) =>
  z
    .string()
    .trim()
    .refine((text) => text.length <= limit, {
      error: () => `Use at most ${limit.toLocaleString('en-US')} characters`,
    });

export const requiredText = (limit: number, whenEmpty: string) => boundedText(limit).min(1, whenEmpty);

export const noteSchema = boundedText(maxLength.note);

export const displayNameSchema = requiredText(maxLength.displayName, 'Enter a name');

/** `rev` grows with every write. It is 0 on a record that the server has not confirmed yet. */
export const versioned = { id: z.string(), rev: z.int().min(0) };

/** `fieldTimes` has a time for each group of fields that was changed after creation. */
export const mergeable = {
  ...versioned,
  updatedAt: z.int(),
  fieldTimes: z.record(z.string(), z.int()),
};
