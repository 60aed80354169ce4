import { inviteHandlers } from './invites';
import { kindergartenHandlers } from './kindergartens';
import { memberHandlers } from './members';
import { userHandlers } from './users';

export const accountHandlers = {
  ...userHandlers,
  ...kindergartenHandlers,
  ...memberHandlers,
  ...inviteHandlers,
};
