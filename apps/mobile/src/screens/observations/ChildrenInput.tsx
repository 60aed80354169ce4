import { useState } from 'react';

import { groupLabel } from '@/components/observations/wording';
import { ChildAvatar } from '@/components/roster/ChildAvatar';
import { Button, CheckRow, RowGroup, Sheet, Titled } from '@/components/ui';
import { FieldButton } from '@/components/ui/FieldButton';
import { useWholeList } from '@/hooks/useApiList';
import { useClasses } from '@/hooks/useClasses';
import { countOf } from '@/utils/wording';
import { childLabels, CHILDREN_PER_NOTE } from '@sprout/core';

interface ChildrenInputProps {
  /** Undefined if the note's first child has moved out of reach. */
  classId: string | undefined;
  childIds: string[];
  /** What to call them while the class's list is not at hand. */
  label: string;
  onChange: (childIds: string[], label: string) => void;
}

/** Whom a note is about, among the children of one class. */
export const ChildrenInput = ({ classId, childIds, label, onChange }: ChildrenInputProps) => {
  const { open } = useClasses();
  const shownId = classId ?? open[0]?.id;
  const classmates = useWholeList('listChildren', shownId ? { classId: shownId } : null).data ?? [];
  const labelOf = childLabels(classmates);
  const first = classmates.find(({ id }) => id === childIds[0]);
  /** The ticks, while the sheet is open. A child who has left the class has none. */
  const [ticked, setTicked] = useState<string[]>();
  const chosen = classmates.filter(({ id }) => ticked?.includes(id));
  const everybody = chosen.length === classmates.length;

  const finish = () => {
    if (chosen[0])
      onChange(
        chosen.map(({ id }) => id),
        groupLabel(labelOf(chosen[0]), chosen.length)
      );
    setTicked(undefined);
  };

  return (
    <>
      <FieldButton
        label="About"
        value={first ? groupLabel(labelOf(first), childIds.length) : label}
        placeholder="Choose children"
        icon="people-outline"
        onPress={() => setTicked(childIds)}
      />
      <Sheet
        visible={ticked !== undefined}
        title="Who is it about?"
        onClose={finish}
        footer={
          <Button
            title="Done"
            disabled={chosen.length === 0 || chosen.length > CHILDREN_PER_NOTE}
            onPress={finish}
          />
        }
      >
        <Titled
          title={`${countOf(chosen.length, 'child', 'children')} ticked`}
          action={
            <Button
              compact
              variant="plain"
              title={everybody ? 'Clear' : 'Select all'}
              onPress={() => setTicked(everybody ? [] : classmates.map(({ id }) => id))}
            />
          }
        >
          <RowGroup>
            {classmates.map(child => (
              <CheckRow
                key={child.id}
                leading={<ChildAvatar child={child} />}
                title={labelOf(child)}
                checked={chosen.includes(child)}
                onChange={on =>
                  setTicked((now = []) =>
                    on ? [...now, child.id] : now.filter(id => id !== child.id)
                  )
                }
              />
            ))}
          </RowGroup>
        </Titled>
      </Sheet>
    </>
  );
};
