import { PagedList } from '@/components/common';
import { NoticeRow } from '@/components/notices/NoticeRow';
import { usePagedList } from '@/hooks/useApiList';
import { useMembership } from '@/store/session';

import { useAudiences } from './useAudiences';
import { LIST_POLL_MS } from '../polling';

export const NoticeList = () => {
  const { kindergartenId } = useMembership();
  const posts = useAudiences().length > 0;
  const query = usePagedList(
    'listNotices',
    { kindergartenId, brief: true },
    { pollMs: LIST_POLL_MS }
  );

  return (
    <PagedList
      query={query}
      empty={{
        icon: 'megaphone-outline',
        title: 'No notices yet',
        message: posts
          ? 'Tap New to tell families something, and see who has read it.'
          : 'News from the kindergarten will appear here.',
      }}
      renderItem={notice => <NoticeRow notice={notice} />}
    />
  );
};
