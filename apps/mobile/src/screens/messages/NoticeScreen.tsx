import { PendingScreen, Screen } from '@/components/common';
import { EVERYONE, isNewTo } from '@/components/notices/wording';
import { Card, Text } from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';
import type { RouteProps } from '@/navigation/types';
import { useMembership } from '@/store/session';
import { recentDay } from '@/utils/dates';
import { dotted } from '@/utils/wording';

import { Receipts } from './notices/Receipts';
import { LIST_POLL_MS } from './polling';
import { useMarkRead } from './useMarkRead';

export const NoticeScreen = ({ route }: RouteProps<'Notice'>) => {
  const id = route.params.noticeId;
  const { userId } = useMembership();
  const query = useApiQuery('getNotice', { id }, { pollMs: LIST_POLL_MS });
  const notice = query.data;
  useMarkRead('markNoticeRead', id, notice && isNewTo(userId, notice) ? id : undefined);
  if (!notice) return <PendingScreen title="Notice" query={query} />;

  const hasReceipts = notice.readCount !== undefined;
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
    <Screen title="Notice" subtitle={notice.className ?? EVERYONE} scroll={!hasReceipts}>
      {hasReceipts ? <Receipts notice={notice}>{text}</Receipts> : text}
    </Screen>
  );
};
