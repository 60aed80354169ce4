import { useNavigation } from '@react-navigation/native';

import { useMembership } from '@/store/session';
import { newId } from '@/utils/ids';

import { type Unfinished, useUnfinished } from '../useUnfinished';

interface StartRecord {
  /** The unscheduled draft that `start` would go on with. */
  draftOf: (templateId: string, classId: string) => Unfinished | undefined;
  start: (templateId: string, classId: string) => void;
}

/** Opens the form. A new record gets its id here, so that it needs no connection. */
export function useStartRecord(): StartRecord {
  const navigation = useNavigation();
  const { userId } = useMembership();
  // A new visit must never be scored over a reopened one, or over a colleague's.
  const resumable = useUnfinished().data?.filter(
    ({ dueOn, completedOn, raterId, local }) =>
      !dueOn && !completedOn && raterId === userId && local !== 'submit'
  );
  const draftOf: StartRecord['draftOf'] = (templateId, classId) =>
    resumable?.find(draft => draft.templateId === templateId && draft.classId === classId);

  return {
    draftOf,
    start: (templateId, classId) => {
      const recordId = draftOf(templateId, classId)?.id ?? newId();
      navigation.navigate('QualityForm', { recordId, templateId, classId });
    },
  };
}
