import { z } from 'zod';
import { daysBetween } from '../days';
import { maxCount, maxLength } from '../limits';
import { currencySchema, formerRateSchema } from '../money/schemas';
import { daySchema, displayNameSchema, idSchema, mergeable, requiredText, versioned } from './fields';

/** The name and currency are null until Profile setup is done. */
export const profileSchema = z.object({
  ...mergeable,
  email: z.string(),
  displayName: displayNameSchema.nullable(),
  homeCurrency: currencySchema.nullable(),
  blocked: z.record(idSchema, z.boolean()),
  createdAt: z.number(),
});
export type Profile = z.infer<typeof profileSchema>;

export const tripDetailsSchema = z
  .object({
    name: requiredText(maxLength.tripName, 'Give the trip a name'),
    startDate: daySchema,
    endDate: daySchema,
    currency: currencySchema,
  })
  .refine((trip) => trip.endDate >= trip.startDate, {
    path: ['endDate'],
    error: 'The end date cannot be before the start date',
  })
  .refine((trip) => !(daysBetween(trip.startDate, trip.endDate) >= maxCount.tripDays), {
    path: ['endDate'],
    error: `A trip can last at most ${maxCount.tripDays} days`,
  });
export type TripDetails = z.infer<typeof tripDetailsSchema>;

export const tripSchema = z.object({
  ...mergeable,
  ...tripDetailsSchema.shape,
  /** A rate from each former currency of the trip straight to the current one. */
  formerRates: z.record(z.string(), formerRateSchema),
  ownerId: idSchema,
  memberIds: z.array(idSchema),
  /** The display name of every present or former member. */
  people: z.record(idSchema, z.string()),
  deleted: z.boolean(),
  createdAt: z.number(),
});
export type Trip = z.infer<typeof tripSchema>;

export const FORMER_MEMBER_NAME = 'Former member';

/** Its id is the user's. */
export const memberSchema = z.object({
  ...versioned,
  role: z.enum(['owner', 'member']),
  joinedAt: z.number(),
  lastReadAt: z.number(),
});
export type Member = z.infer<typeof memberSchema>;

export const messageTextSchema = requiredText(maxLength.message, 'Write something first');

export const pollSchema = z.object({
  options: z
    .array(requiredText(maxLength.pollOption, 'Enter an option'))
    .min(2, 'Give at least two options')
    .max(maxCount.pollOptions, `A poll takes at most ${maxCount.pollOptions} options`),
  multiple: z.boolean(),
});
export type Poll = z.infer<typeof pollSchema>;

/** A poll is a message whose text is the question. */
export const messageSchema = z.object({
  ...versioned,
  senderId: idSchema,
  text: z.string(),
  sentAt: z.number(),
  writtenAt: z.int(),
  sequence: z.int(),
  replyToId: idSchema.nullable(),
  poll: pollSchema.nullable(),
  pollClosed: z.boolean(),
  retracted: z.boolean(),
});
export type Message = z.infer<typeof messageSchema>;

export const retraction = { text: '', poll: null, retracted: true } as const;

export const reactionEmoji = ['👍', '❤️', '😂', '😮', '😢', '🎉'] as const;

/** One person's vote, reactions and pin on one message. */
export const markSchema = z.object({
  ...mergeable,
  messageId: idSchema,
  userId: idSchema,
  choices: z.array(z.int().min(0).lt(maxCount.pollOptions)),
  reactions: z.array(z.enum(reactionEmoji)),
  pinned: z.boolean(),
});
export type Mark = z.infer<typeof markSchema>;

export const markId = (messageId: string, userId: string): string => `${messageId}_${userId}`;
