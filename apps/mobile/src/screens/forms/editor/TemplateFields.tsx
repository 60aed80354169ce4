import { Controller, type UseFormReturn, useWatch } from 'react-hook-form';

import { TEMPLATE_KIND_LABELS } from '@/components/forms/kinds';
import { useAreas } from '@/components/quality/usePlaces';
import { Chip, ChipRow, Segmented, Text } from '@/components/ui';
import { choicesOf } from '@/config/labels';
import { useApiQuery } from '@/hooks/useApiQuery';

import type { Details } from './details';

interface TemplateFieldsProps {
  form: UseFormReturn<Details, unknown, Details>;
  /** Absent for a new one. */
  storedId: string | undefined;
}

const KINDS = choicesOf(TEMPLATE_KIND_LABELS);
const RHYTHMS = choicesOf({ none: 'As needed', month: 'Each month', term: 'Each term' });

/** A checklist's kind, the places that it is for, and how often they are visited. */
export const TemplateFields = ({ form, storedId }: TemplateFieldsProps) => {
  const { control } = form;
  const [kind, areaIds, visitEvery] = useWatch({
    control,
    name: ['kind', 'areaIds', 'visitEvery'],
  });
  const use = useApiQuery('getQualityTemplateUse', storedId ? { id: storedId } : null).data;
  const areas = (useAreas().data ?? []).filter(area => !area.archived || areaIds.includes(area.id));
  const setAreas = (ids: string[]) => form.setValue('areaIds', ids, { shouldDirty: true });

  return (
    <>
      {(!storedId || use?.inUse === false || form.getFieldState('kind').isDirty) && (
        <Controller
          control={control}
          name="kind"
          render={({ field: { value, onChange } }) => (
            <Segmented label="Kind" options={KINDS} {...{ value, onChange }} />
          )}
        />
      )}
      {areas.length > 0 && (
        <>
          <Text variant="strong">Used for</Text>
          <ChipRow>
            <Chip
              title="The classes"
              selected={areaIds.length === 0}
              onPress={() => setAreas([])}
            />
            {areas.map(({ id, name }) => (
              <Chip
                key={id}
                title={name}
                selected={areaIds.includes(id)}
                onPress={() =>
                  setAreas(
                    areaIds.includes(id) ? areaIds.filter(each => each !== id) : [...areaIds, id]
                  )
                }
              />
            ))}
          </ChipRow>
        </>
      )}
      {kind === 'inspection' && (
        <Segmented
          label="Visits"
          options={RHYTHMS}
          value={visitEvery ?? 'none'}
          onChange={every =>
            form.setValue('visitEvery', every === 'none' ? null : every, { shouldDirty: true })
          }
        />
      )}
    </>
  );
};
