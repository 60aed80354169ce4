import { useNavigation } from '@react-navigation/native';

import { useApiWrite } from '@/hooks/useApiWrite';
import { announceFailure } from '@/utils/announce';

interface ThreadOpener {
  open: (participantId: string) => Promise<void>;
  busy: boolean;
}

/** Goes to the conversation with somebody about a child, which is started if there is none. */
export function useOpenThread(childId: string, onOpened?: () => void): ThreadOpener {
  const navigation = useNavigation();
  const create = useApiWrite('createThread');

  return {
    busy: create.busy,
    open: async participantId => {
      if (create.busy) return;
      const outcome = await create.run({ childId, participantId });
      if (!outcome.ok) return announceFailure(outcome.error);
      onOpened?.();
      navigation.navigate('Thread', { threadId: outcome.data.id });
    },
  };
}
