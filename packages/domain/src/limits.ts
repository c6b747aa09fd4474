export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** In UTF-16 code units, which is how both JavaScript and the Firestore rules count. */
export const maxLength = {
  displayName: 30,
  tripName: 40,
  message: 2000,
  pollOption: 80,
  stopTitle: 80,
  placeName: 200,
  expenseTitle: 60,
  note: 1000,
  checklistText: 120,
  sectionName: 40,
  search: 200,
} as const;

export const maxCount = {
  tripDays: 90,
  members: 50,
  trips: 200,
  stops: 5000,
  expenses: 10_000,
  checklist: 5000,
  payments: 5000,
  guests: 50,
  pollOptions: 10,
  shares: 99,
  editsPerRequest: 100,
  messagesPerRequest: 20,
} as const;

export const SIGN_IN_CODE_LIFE_MS = 10 * MINUTE_MS;
export const SIGN_IN_RESEND_MS = 30_000;
export const INVITE_LIFE_MS = 7 * DAY_MS;
