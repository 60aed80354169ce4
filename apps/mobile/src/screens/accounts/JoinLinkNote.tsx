import { InlineMessage } from '@/components/ui';
import { useInvitation } from '@/store/invitation';

/** Tells somebody who came by a join link that its code is kept. */
export const JoinLinkNote = () => (
  <InlineMessage
    tone="action"
    text={
      useInvitation(({ code }) => code) &&
      'You have an invitation. It opens once you have registered or signed in.'
    }
  />
);
