import type { UseFormReturn } from 'react-hook-form';

import { Button, InlineMessage } from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useMembership } from '@/store/session';
import { countOf } from '@/utils/wording';
import { DEFAULT_LEVELS, type FormGroup, type FormItem, type FormKind } from '@sprout/core';

import type { Details } from './details';

interface StarterOfferProps {
  kind: FormKind;
  groups: FormGroup[];
  details: UseFormReturn<Details, unknown, Details>;
  onChange: (groups: FormGroup[]) => void;
}

// What the first release's starters said.
const FORMER_FIRST_LEVEL = 'Not seen yet';
const FORMER_NOTE = ' A starting point to adapt to your local rules, not a validated instrument.';

/** Offers a form that began as an earlier starter what the starters have gained since. */
export const StarterOffer = ({ kind, groups, details, onChange }: StarterOfferProps) => {
  const { kindergartenId } = useMembership();
  const items = groups.flatMap(group => group.items);
  const lacking =
    items.length > 0 && !items.some(item => item.levels ?? item.atHome ?? item.critical);
  const starters = useApiQuery('getStarterAdditions', lacking ? { kindergartenId } : null).data;
  const additionTo = ({ id, text }: FormItem) =>
    starters?.items.find(each => each.id === id && each.text === text);
  const count = lacking ? items.filter(additionTo).length : 0;
  if (count === 0) return null;

  const add = () => {
    const { description, levels } = details.getValues();
    const renamed = levels.map(level =>
      level === FORMER_FIRST_LEVEL ? DEFAULT_LEVELS[0]! : level
    );
    details.setValue('levels', renamed, { shouldDirty: true });
    details.setValue('description', description.replace(FORMER_NOTE, ''), { shouldDirty: true });
    onChange(
      groups.map(group => ({
        ...group,
        items: group.items.map(item => ({ ...item, ...additionTo(item) })),
      }))
    );
  };

  return (
    <InlineMessage
      tone="action"
      text={
        kind === 'framework'
          ? `The starters now describe five levels and an idea for home for ${countOf(count, 'indicator')} here.`
          : `The starters now mark ${countOf(count, 'item')} here as critical.`
      }
      action={<Button title="Add these" variant="plain" compact onPress={add} />}
    />
  );
};
