import { z } from 'zod';
import { idSchema, versioned } from './fields';

/** The router's answer for a pair of stops. "unavailable" records that there is no route. */
export const legSchema = z.object({
  ...versioned,
  fromStopId: idSchema,
  toStopId: idSchema,
  state: z.enum(['ok', 'unavailable']),
  durationSec: z.int().min(0).nullable(),
  mode: z.enum(['car', 'foot']).nullable(),
  computedAt: z.int(),
});
export type Leg = z.infer<typeof legSchema>;
