import { z } from 'zod';
import { maxCount, maxLength } from '../limits';
import { amountSchema, checkMoney, checkParties, currencySchema, rateSchema } from '../money/schemas';
import {
  clockTimeSchema,
  countryCodeSchema,
  daySchema,
  displayNameSchema,
  idSchema,
  mergeable,
  noteSchema,
  pointSchema,
  requiredText,
} from './fields';

/** What the merge keeps on every shared record. An edit cannot set these. */
export const bookkeeping = {
  ...mergeable,
  createdBy: idSchema,
  createdAt: z.int(),
  updatedBy: idSchema,
  deletedBy: idSchema.nullable(),
};

const shared = { ...bookkeeping, deleted: z.boolean() };
const sourceMessageId = idSchema.nullable();

const transitModes = ['train', 'bus', 'flight', 'ferry'] as const;

export const stopDetailsSchema = z
  .object({
    date: daySchema,
    startTime: clockTimeSchema,
    endTime: clockTimeSchema.nullable(),
    endsNextDay: z.boolean(),
    title: requiredText(maxLength.stopTitle, 'Give the stop a title'),
    note: noteSchema,
    placeName: requiredText(maxLength.placeName, 'Name the place').nullable(),
    placeCity: requiredText(maxLength.placeName, 'Name the city').nullable(),
    lat: pointSchema.shape.lat.nullable(),
    lng: pointSchema.shape.lng.nullable(),
    countryCode: countryCodeSchema.nullable(),
    timeZone: z
      .string()
      .regex(/^[\w+/-]{1,64}$/)
      .nullable(),
    reachedBy: z.enum(transitModes).nullable(),
    sourceMessageId,
  })
  .refine((stop) => stop.endTime !== null || !stop.endsNextDay, {
    path: ['endTime'],
    error: 'Choose an end time, or turn off “Ends next day”',
  })
  .refine((stop) => stop.endTime === null || stop.endsNextDay || stop.endTime > stop.startTime, {
    path: ['endTime'],
    error: 'Choose an end after the start, or turn on “Ends next day”',
  });
export type StopDetails = z.infer<typeof stopDetailsSchema>;

export const stopSchema = stopDetailsSchema.safeExtend(shared);
export type Stop = z.infer<typeof stopSchema>;

export const expenseCategories = ['lodging', 'transport', 'food', 'activity', 'shopping', 'other'] as const;
export type ExpenseCategory = (typeof expenseCategories)[number];

export const expenseSchema = z
  .object({
    ...shared,
    title: requiredText(maxLength.expenseTitle, 'Give the expense a title'),
    amount: amountSchema,
    currency: currencySchema,
    rateToTrip: rateSchema,
    /** The trip's currency when the rate was entered. */
    rateCurrency: currencySchema,
    category: z.enum(expenseCategories, 'Choose a category'),
    payerId: idSchema,
    date: daySchema,
    note: noteSchema,
    /** Each person's weight; 0 leaves them out. */
    shares: z.record(idSchema, z.int().min(0).max(maxCount.shares)),
    /** Each person's part of `amount`. When set, it overrules `shares`. */
    exactAmounts: z.record(idSchema, amountSchema).nullable(),
    sourceMessageId,
  })
  .superRefine(checkMoney)
  .refine((expense) => expense.exactAmounts !== null || Object.values(expense.shares).some(Boolean), {
    path: ['shares'],
    error: 'Choose at least one person to share it',
  });
export type Expense = z.infer<typeof expenseSchema>;

export const paymentSchema = z
  .object({
    ...shared,
    fromId: idSchema,
    toId: idSchema,
    amount: amountSchema,
    /** The trip's currency when the payment was recorded. */
    currency: currencySchema,
    date: daySchema,
    /** Look-alike payments that are known to be other payments. */
    distinctFrom: z.record(idSchema, z.boolean()),
  })
  .superRefine(checkMoney)
  .superRefine(checkParties);
export type Payment = z.infer<typeof paymentSchema>;

export const guestSchema = z.object({
  ...shared,
  name: displayNameSchema,
  /** The member who took this guest's place. */
  claimedBy: idSchema.nullable(),
});
export type Guest = z.infer<typeof guestSchema>;

export const checklistItemSchema = z.object({
  ...shared,
  section: requiredText(maxLength.sectionName, 'Name the section'),
  position: z.int(),
  text: requiredText(maxLength.checklistText, 'Write what to bring or do'),
  checked: z.boolean(),
  assigneeId: idSchema.nullable(),
  /** An item for everyone uses `ticks` in place of `checked`. */
  forEveryone: z.boolean(),
  ticks: z.record(idSchema, z.boolean()),
  sourceMessageId,
});
export type ChecklistItem = z.infer<typeof checklistItemSchema>;
