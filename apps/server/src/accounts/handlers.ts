import { inviteHandlers } from './invites';
import { kindergartenHandlers } from './kindergartens';
import { memberHandlers } from './members';
import { slipHandlers } from './slips/handlers';
import { userHandlers } from './users';

export const accountHandlers = {
  ...userHandlers,
  ...kindergartenHandlers,
  ...memberHandlers,
  ...inviteHandlers,
  ...slipHandlers,
};
