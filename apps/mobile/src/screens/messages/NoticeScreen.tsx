import { useEffect } from 'react';

import { PendingScreen, Screen } from '@/components/common';
import { EVERYONE } from '@/components/notices/wording';
import { Card, IconButton, Text } from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useCan } from '@/hooks/useCan';
import { useDeletion } from '@/hooks/useDeletion';
import type { RouteProps } from '@/navigation/types';
import { markRead } from '@/services/sync/read-marks';
import { useMembership } from '@/store/session';
import { recentDay } from '@/utils/dates';
import { dotted } from '@/utils/wording';

import { Readers } from './notices/Readers';
import { LIST_POLL_MS } from './polling';

export const NoticeScreen = ({ route, navigation }: RouteProps<'Notice'>) => {
  const id = route.params.noticeId;
  const { userId } = useMembership();
  const query = useApiQuery('getNotice', { id }, { pollMs: LIST_POLL_MS });
  const notice = query.data;
  const takesDown = useCan('content.takeDown');
  const deletion = useDeletion('deleteNotice');
  // Its author reads it too: she may be one of the class's parents.
  const unread = notice !== undefined && !notice.readBy.includes(userId);
  useEffect(() => {
    if (unread) void markRead('markNoticeRead', { id });
  }, [unread, id]);
  if (!notice) return <PendingScreen title="Notice" query={query} />;

  const seesReaders = notice.readCount !== undefined;
  const text = (
    <Card>
      <Text role="heading" aria-level={2} variant="figure">
        {notice.title}
      </Text>
      <Text variant="caption">{dotted(notice.authorName, recentDay(notice.createdAt))}</Text>
      <Text selectable>{notice.body}</Text>
    </Card>
  );

  return (
    <Screen
      title="Notice"
      subtitle={notice.className ?? EVERYONE}
      scroll={!seesReaders}
      action={
        (takesDown || notice.authorId === userId) && (
          <IconButton
            icon="trash-outline"
            label="Delete notice"
            color="muted"
            loading={deletion.busy}
            onPress={async () => (await deletion.run(id)) && navigation.goBack()}
          />
        )
      }
    >
      {seesReaders ? <Readers notice={notice}>{text}</Readers> : text}
    </Screen>
  );
};
