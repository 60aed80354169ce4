import { useState } from 'react';

import { ClassSheet } from '@/components/roster/ClassSheet';
import { Card, Chip, ChipRow, Disclosure, SelectChip, Text } from '@/components/ui';
import { AGE_BAND_LABELS, choicesOf, namedChoices, SEX_LABELS } from '@/config/labels';
import { useClasses } from '@/hooks/useClasses';
import { longDay } from '@/utils/dates';
import { countOf, dotted } from '@/utils/wording';

import { type Intake, NEW_CLASS } from './intakes';

interface IntakeCardProps {
  intake: Intake;
  onChange: (changes: Partial<Intake>) => void;
}

const BANDS = choicesOf(AGE_BAND_LABELS);

/** The children whom the file puts in one class, and the class that they will go into. */
export const IntakeCard = ({
  intake: { className, children, target, ageBand },
  onChange,
}: IntakeCardProps) => {
  const { open } = useClasses();
  const [addingClass, setAddingClass] = useState(false);
  const title = className || 'No class named';
  const isTaken = open.some(each => each.name === className);
  const options = [
    ...(className && !isTaken ? [{ value: NEW_CLASS, label: 'New class' }] : []),
    ...namedChoices(open),
  ];
  const present = open.find(each => each.id === target)?.childCount;

  return (
    <Card>
      <Disclosure
        summary={
          <>
            <Text variant="strong">{title}</Text>
            <Text variant="caption">
              {dotted(
                countOf(children.length, 'child', 'children'),
                !!present && `joining ${present}`
              )}
            </Text>
          </>
        }
      >
        {children.map(({ sheet, line, name, birthDate, sex }) => (
          <Text key={`${sheet} ${line}`} className="py-1">
            {name} <Text variant="caption">{dotted(longDay(birthDate), SEX_LABELS[sex])}</Text>
          </Text>
        ))}
      </Disclosure>
      <ChipRow>
        <SelectChip
          label={className ? `Class for ${className}` : 'Choose their class'}
          options={options}
          value={target}
          selected={!target}
          onChange={id => onChange({ target: id })}
        />
        {target === NEW_CLASS && (
          <SelectChip
            label={`Age band of ${title}`}
            options={BANDS}
            value={ageBand}
            onChange={band => onChange({ ageBand: band })}
          />
        )}
        {!target && <Chip title="Add a class" icon="add" onPress={() => setAddingClass(true)} />}
      </ChipRow>
      {addingClass && (
        <ClassSheet
          onCreated={id => onChange({ target: id })}
          onClose={() => setAddingClass(false)}
        />
      )}
    </Card>
  );
};
