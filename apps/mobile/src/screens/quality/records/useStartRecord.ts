import { useNavigation } from '@react-navigation/native';

import { RECORD_WORDS } from '@/components/quality/wording';
import { useToday } from '@/hooks/useToday';
import { choose } from '@/store/overlays';
import { useMembership } from '@/store/session';
import { shortDay } from '@/utils/dates';
import { newId } from '@/utils/ids';

import { type Unfinished, useUnfinished } from '../useUnfinished';

/** What is open already on one checklist in one place. */
interface Open {
  /** The user's own unscheduled draft, which `start` goes on with. */
  own?: Unfinished;
  colleagues?: Unfinished;
  /** The earliest scheduled check that is still to do. */
  due?: Unfinished;
}

interface StartRecord {
  openOn: (templateId: string, classId: string) => Open;
  start: (templateId: string, classId: string) => void;
}

function questionAbout(draft: Unfinished, today: string): Parameters<typeof choose>[0] {
  const { kind, dueOn, raterName, className, templateName, createdAt } = draft;
  if (dueOn) {
    return {
      title: `This check ${dueOn < today ? 'was' : 'is'} due ${dueOn === today ? 'today' : `on ${shortDay(dueOn)}`}`,
      message: `An extra “${templateName}” for ${className} does not count as that one, which would stay open.`,
      confirmLabel: 'Do the one that is due',
      otherLabel: 'Start an extra one',
    };
  }
  return {
    title: `${raterName} has this ${RECORD_WORDS[kind]} open`,
    message: `“${templateName}” for ${className}${createdAt ? `, started on ${shortDay(createdAt)}` : ''}. If you join, you score one record together and both are named.`,
    confirmLabel: 'Join',
    otherLabel: 'Start my own',
  };
}

/** Opens the form. A new record gets its id here, so that it needs no connection. */
export function useStartRecord(): StartRecord {
  const navigation = useNavigation();
  const today = useToday();
  const { userId } = useMembership();
  // A new visit must never be scored over a reopened one.
  const drafts = useUnfinished().data?.filter(
    ({ correcting, local }) => !correcting && local !== 'submit'
  );

  const openOn: StartRecord['openOn'] = (templateId, classId) => {
    const here = drafts?.filter(each => each.templateId === templateId && each.classId === classId);
    return {
      own: here?.find(({ dueOn, raterId }) => !dueOn && raterId === userId),
      colleagues: here?.find(({ dueOn, raterId }) => !dueOn && raterId !== userId),
      due: here?.find(({ dueOn }) => dueOn),
    };
  };

  const start = async (templateId: string, classId: string) => {
    const { own, colleagues, due } = openOn(templateId, classId);
    const other = own ? undefined : (due ?? colleagues);
    const choice = other && (await choose(questionAbout(other, today)));
    if (choice === 'cancel') return;
    const recordId = (choice === 'confirm' ? other : own)?.id ?? newId();
    navigation.navigate('QualityForm', { recordId, templateId, classId });
  };

  return { openOn, start: (templateId, classId) => void start(templateId, classId) };
}
