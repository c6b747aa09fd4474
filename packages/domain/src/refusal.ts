import { z } from 'zod';

/** Travels in a callable error's `details`, since its status code cannot tell a refusal from an outage. */
export const refusalDetailsSchema = z.object({
  reason: z.enum([
    'invalid',
    'not-member',
    'not-owner',
    'owner-must-transfer',
    'limit-reached',
    'too-often',
    'wrong-code',
    'expired-code',
    'void-code',
    'unknown-invite',
    'expired-invite',
    'revoked-invite',
  ]),
  message: z.string(),
  retryAfterSec: z.int().nullish(),
});
export type RefusalReason = z.infer<typeof refusalDetailsSchema>['reason'];

/** A deliberate "no", with a message fit to show. Any other error means that trying again may work. */
export class Refusal extends Error {
  constructor(
    readonly reason: RefusalReason,
    message: string,
    readonly retryAfterSec?: number | null,
  ) {
    super(message);
    this.name = 'Refusal';
  }
}

/** The parsed value, or a refusal that names the first thing wrong with it. */
export function parseOrRefuse<Schema extends z.ZodType>(schema: Schema, value: unknown): z.output<Schema> {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  throw new Refusal('invalid', result.error.issues[0]?.message ?? 'That is not valid');
}
