import { useMembership } from '@/store/session';
import { type Action, extentOf } from '@sprout/core';

/** Whether the role in use has a right. The server also checks the class or child that it is used on. */
export const useCan = (action: Action): boolean =>
  extentOf(action, useMembership().role) !== undefined;
