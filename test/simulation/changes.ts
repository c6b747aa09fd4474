import { type Fields, markId, retraction } from '@wayhuddle/domain';
import type { Change } from '../../app/sync/engine';

/** The changes that screens hand to the engine, for one person in one trip. */
export function changesBy(userId: string, tripId: string, newId: () => string) {
  const create = (collection: Change['collection'], initial: Fields, recordId = newId()) => ({
    collection,
    tripId,
    recordId,
    initial,
  });
  const edit = (collection: Change['collection'], recordId: string, changes: Fields) => ({
    collection,
    tripId,
    recordId,
    changes,
  });
  const shared = { deleted: false, sourceMessageId: null };

  return {
    edit,
    trip: (fields: Fields = {}) =>
      create(
        'trips',
        {
          ...{ name: 'Jeju', startDate: '2099-05-01', endDate: '2099-05-05', currency: 'KRW' },
          ...{ formerRates: {}, ownerId: userId, memberIds: [userId], people: { [userId]: 'Me' } },
          ...{ deleted: false, createdAt: Date.now(), ...fields },
        },
        tripId,
      ),
    message: (text: string, fields: Fields = {}) =>
      create('messages', {
        ...{ senderId: userId, text, sentAt: Date.now(), writtenAt: Date.now(), replyToId: null },
        ...{ poll: null, pollClosed: false, retracted: false, ...fields },
      }),
    retraction: (message: Change) => ({
      ...message,
      initial: { ...message.initial, ...retraction },
      changes: retraction,
    }),
    mark: (messageId: string, changes: Fields) => ({
      ...create(
        'marks',
        { messageId, userId, choices: [], reactions: [], pinned: false },
        markId(messageId, userId),
      ),
      changes,
    }),
    readUpTo: (lastReadAt: number) => edit('members', userId, { lastReadAt }),
    expense: (title: string, amount: string, fields: Fields = {}) =>
      create('expenses', {
        ...{ ...shared, title, amount, currency: 'KRW', rateToTrip: '1', rateCurrency: 'KRW' },
        ...{ category: 'food', payerId: userId, date: '2099-05-01', note: '' },
        ...{ shares: { [userId]: 1 }, exactAmounts: null, ...fields },
      }),
    item: (text: string, fields: Fields = {}) =>
      create('checklist', {
        ...{ ...shared, section: 'General', position: 1, text, checked: false },
        ...{ assigneeId: null, forEveryone: false, ticks: {}, ...fields },
      }),
  };
}
