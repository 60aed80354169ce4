import { messageHandlers } from './messages';
import { noticeHandlers } from './notices';
import { threadHandlers } from './threads';

export const messagingHandlers = { ...threadHandlers, ...messageHandlers, ...noticeHandlers };
