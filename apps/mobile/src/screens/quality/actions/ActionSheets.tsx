import type { ActionGroup } from '@/components/quality/action-groups';

import { DoneSheet } from './DoneSheet';
import { EditSheet } from './EditSheet';
import { PlanSheet } from './PlanSheet';

export type ActionTask =
  | { kind: 'close'; group: ActionGroup }
  | { kind: 'edit'; group?: ActionGroup; classId?: string }
  | { kind: 'plan'; groups: ActionGroup[]; onSaved: () => void };

interface ActionSheetsProps {
  task: ActionTask | undefined;
  onClose: () => void;
}

/** Kept outside the cards, so that a list that refreshes takes no typed text with it. */
export const ActionSheets = ({ task, onClose }: ActionSheetsProps) => {
  if (task?.kind === 'close') return <DoneSheet {...task} onClose={onClose} />;
  if (task?.kind === 'edit') return <EditSheet {...task} onClose={onClose} />;
  return task && <PlanSheet {...task} onClose={onClose} />;
};
