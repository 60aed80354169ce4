import { childBatchHandlers } from './child-batch';
import { childDeletionHandlers } from './child-deletion';
import { childHandlers } from './children';
import { classHandlers } from './classes';
import { guardianHandlers } from './guardians';

export const rosterHandlers = {
  ...classHandlers,
  ...childHandlers,
  ...childBatchHandlers,
  ...childDeletionHandlers,
  ...guardianHandlers,
};
