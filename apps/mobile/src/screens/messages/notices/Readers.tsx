import type { ReactNode } from 'react';

import { PagedList } from '@/components/common';
import { readCountOf } from '@/components/notices/wording';
import { Avatar, Card, ListRow, ProgressBar, Titled } from '@/components/ui';
import { usePagedList } from '@/hooks/useApiList';
import type { Notice } from '@sprout/core';

import { LIST_POLL_MS } from '../polling';

interface ReadersProps {
  notice: Notice;
  /** The notice itself, which scrolls with the list. */
  children: ReactNode;
}

export const Readers = ({ notice, children }: ReadersProps) => {
  const { id, readCount = 0, recipientCount = 0 } = notice;
  const query = usePagedList('listNoticeNonReaders', { id }, { pollMs: LIST_POLL_MS });

  return (
    <PagedList
      query={query}
      header={
        <>
          {children}
          <Card title={readCountOf(notice)}>
            <ProgressBar value={readCount} max={recipientCount} label="Parents who have read it" />
          </Card>
          {!!query.data?.length && <Titled title="Not read yet" />}
        </>
      }
      empty={
        recipientCount > 0
          ? { icon: 'checkmark-done', tone: 'high', title: 'Every parent has read it' }
          : {
              icon: 'people-outline',
              title: 'No parents yet',
              message: 'They will see it when they join.',
            }
      }
      renderItem={({ displayName }) => (
        <ListRow leading={<Avatar name={displayName} />} title={displayName} />
      )}
    />
  );
};
