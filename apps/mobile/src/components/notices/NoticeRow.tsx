import { useNavigation } from '@react-navigation/native';

import { Badge, ListRow } from '@/components/ui';
import { useReadMarks } from '@/services/sync/read-marks';
import { useMembership } from '@/store/session';
import { recentDay } from '@/utils/dates';
import { dotted } from '@/utils/wording';
import type { Notice } from '@sprout/core';

import { EVERYONE, isNewTo, readCountOf } from './wording';

interface NoticeRowProps {
  notice: Notice;
}

export const NoticeRow = ({ notice }: NoticeRowProps) => {
  const navigation = useNavigation();
  const { userId } = useMembership();
  const { id, title, createdAt, className } = notice;
  const readHere = useReadMarks().includes(id);

  return (
    <ListRow
      title={title}
      subtitle={dotted(recentDay(createdAt), className ?? EVERYONE, readCountOf(notice))}
      trailing={!readHere && isNewTo(userId, notice) && <Badge text="New" tone="action" />}
      onPress={() => navigation.navigate('Notice', { noticeId: id })}
    />
  );
};
