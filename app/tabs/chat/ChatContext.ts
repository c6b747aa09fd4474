import type { Message } from '@wayhuddle/domain';
import { createContext, use } from 'react';
import type { People } from '../../data/people';

/** Where the conversation opens. With nothing unread, `unread` is its end. */
export type Destination = 'unread' | 'end' | Message;

export type MessageSheetName = 'menu' | 'plan' | 'votes' | 'reactions' | 'report';

export interface Chat {
  tripId: string;
  userId: string;
  people: People;
  goTo: (destination: Destination) => void;
  openSheet: (name: MessageSheetName, messageId: string) => void;
  replyTo: (messageId: string) => void;
}

export const ChatContext = createContext<Chat | null>(null);

export function useChat(): Chat {
  const chat = use(ChatContext);
  if (!chat) throw new Error('This belongs inside the Chat tab');
  return chat;
}
