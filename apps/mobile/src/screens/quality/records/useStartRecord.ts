import { useNavigation } from '@react-navigation/native';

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
  const resumable = useUnfinished().data?.filter(draft => !draft.dueOn && draft.local !== 'submit');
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
