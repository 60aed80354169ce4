import { useState } from 'react';

import { Screen } from '@/components/common';
import { Button, Segmented } from '@/components/ui';
import { choicesOf } from '@/config/labels';
import { useCan } from '@/hooks/useCan';
import type { RouteProps } from '@/navigation/types';

import { NoticeList } from './notices/NoticeList';
import { NoticeSheet } from './notices/NoticeSheet';
import { useAudiences } from './notices/useAudiences';
import { NewThreadSheet } from './threads/NewThreadSheet';
import { ThreadList } from './threads/ThreadList';

const PARTS = choicesOf({ threads: 'Conversations', notices: 'Notices' });

export const MessagesScreen = ({ route, navigation }: RouteProps<'Messages'>) => {
  const oversees = useCan('thread.oversee');
  const posts = useAudiences().length > 0;
  const [writing, setWriting] = useState(false);
  const part =
    PARTS.find(({ value }) => value === route.params?.part)?.value ??
    (oversees ? 'notices' : 'threads');
  const inThreads = part === 'threads';
  const mayWrite = inThreads ? !oversees : posts;
  const WritingSheet = inThreads ? NewThreadSheet : NoticeSheet;

  return (
    <Screen
      title="Messages"
      scroll={false}
      action={
        mayWrite && (
          <Button
            compact
            variant="plain"
            icon="add"
            title="New"
            label={inThreads ? 'New conversation' : 'New notice'}
            onPress={() => setWriting(true)}
          />
        )
      }
      toolbar={
        <Segmented
          options={PARTS}
          value={part}
          onChange={next => navigation.setParams({ part: next })}
        />
      }
    >
      {inThreads ? <ThreadList /> : <NoticeList />}
      {writing && <WritingSheet onClose={() => setWriting(false)} />}
    </Screen>
  );
};
