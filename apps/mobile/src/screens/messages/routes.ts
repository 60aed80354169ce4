import type { FeatureRoutes } from '@/navigation/types';

export interface MessageParams {
  Messages: { part?: 'threads' | 'notices' } | undefined;
  Thread: { threadId: string };
  Notice: { noticeId: string };
}

export const messageRoutes: FeatureRoutes<MessageParams> = {
  Messages: {
    path: 'messages',
    title: 'Messages',
    load: async () => (await import('./MessagesScreen')).MessagesScreen,
  },
  Thread: {
    path: 'threads/:threadId',
    title: 'Conversation',
    load: async () => (await import('./ThreadScreen')).ThreadScreen,
  },
  Notice: {
    path: 'notices/:noticeId',
    title: 'Notice',
    load: async () => (await import('./NoticeScreen')).NoticeScreen,
  },
};
