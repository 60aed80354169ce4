import { PagedList } from '@/components/common';
import { NoticeRow } from '@/components/notices/NoticeRow';
import { usePagedList } from '@/hooks/useApiList';
import { useMembership } from '@/store/session';

import { LIST_POLL_MS } from '../polling';

export const NoticeList = () => {
  const { kindergartenId, role } = useMembership();
  const query = usePagedList('listNotices', { kindergartenId }, { pollMs: LIST_POLL_MS });

  return (
    <PagedList
      query={query}
      empty={{
        icon: 'megaphone-outline',
        title: 'No notices yet',
        message:
          role === 'parent'
            ? 'News from the kindergarten will appear here.'
            : 'Tap New to tell families something, and see who has read it.',
      }}
      renderItem={notice => <NoticeRow notice={notice} />}
    />
  );
};
