import type { Mark, Message } from '@wayhuddle/domain';

export const aMessage = (fields: Partial<Message> = {}): Message => ({
  id: fields.text ?? 'message',
  rev: 1,
  senderId: 'jonas',
  text: '',
  sentAt: 0,
  writtenAt: 0,
  sequence: 1,
  replyToId: null,
  poll: null,
  pollClosed: false,
  retracted: false,
  ...fields,
});

export const aMark = (userId: string, fields: Partial<Mark> = {}): Mark => ({
  id: `message_${userId}`,
  rev: 1,
  updatedAt: 0,
  fieldTimes: {},
  messageId: 'message',
  userId,
  choices: [],
  reactions: [],
  pinned: false,
  ...fields,
});
