import { DoneSheet } from './DoneSheet';
import { EditSheet } from './EditSheet';
import type { ActionGroup } from './groups';

export interface ActionTask {
  kind: 'close' | 'edit';
  group: ActionGroup;
}

interface ActionSheetsProps {
  task: ActionTask | undefined;
  onClose: () => void;
}

/** Kept outside the cards, so that a list that refreshes takes no typed text with it. */
export const ActionSheets = ({ task, onClose }: ActionSheetsProps) => {
  if (!task) return null;
  const TaskSheet = task.kind === 'close' ? DoneSheet : EditSheet;
  return <TaskSheet group={task.group} onClose={onClose} />;
};
