import { Button, ListRow, Titled } from '@/components/ui';
import type { QualityDashboard, TemplateFigures } from '@sprout/core';

import { FewRows } from '../parts/FewRows';
import { useStartRecord } from '../records/useStartRecord';
import { useTemplates } from '../useTemplates';

interface UnvisitedClassesProps {
  dashboard: QualityDashboard;
  template: TemplateFigures;
}

export const UnvisitedClasses = ({ dashboard, template }: UnvisitedClassesProps) => {
  const { start } = useStartRecord();
  const startable = useTemplates()
    .inUse('inspection')
    .some(({ id }) => id === template.id);
  const classes = dashboard.classes.filter(({ id }) => template.unvisitedClassIds.includes(id));
  if (classes.length === 0) return null;

  return (
    <Titled
      title={`Not ${template.kind === 'inspection' ? 'inspected' : 'checked'} in this period`}
    >
      <FewRows
        items={classes}
        first={3}
        row={({ id, name }) => (
          <ListRow
            key={id}
            title={name}
            trailing={
              startable && (
                <Button
                  title="Inspect"
                  label={`Inspect ${name}`}
                  variant="plain"
                  compact
                  className="-my-2"
                  onPress={() => start(template.id, id)}
                />
              )
            }
          />
        )}
      />
    </Titled>
  );
};
