import { QueryView } from '@/components/common';
import { Button, ListRow, Sheet, Text } from '@/components/ui';
import { shortDay } from '@/utils/dates';
import { dotted } from '@/utils/wording';

import { useAttention } from './useAttention';
import { FewRows } from '../parts/FewRows';
import { useStartRecord } from '../records/useStartRecord';

interface VisitsDueSheetProps {
  onClose: () => void;
}

export const VisitsDueSheet = ({ onClose }: VisitsDueSheetProps) => {
  const { start } = useStartRecord();

  return (
    <Sheet visible title="Visits due" onClose={onClose}>
      <QueryView query={useAttention()}>
        {({ visitsDue }) => (
          <>
            <Text color="muted">
              {visitsDue.length > 0 ? 'The longest unvisited come first.' : 'No visit is due.'}
            </Text>
            <FewRows
              items={visitsDue}
              first={20}
              row={({ templateId, templateName, classId, className, lastOn, dueBy }) => (
                <ListRow
                  key={templateId + classId}
                  title={className}
                  subtitle={dotted(
                    templateName,
                    lastOn ? `last ${shortDay(lastOn)}` : 'never visited',
                    dueBy && `due by ${shortDay(dueBy)}`
                  )}
                  actions={
                    <Button
                      title="Inspect"
                      label={`Inspect ${className}, ${templateName}`}
                      variant="plain"
                      compact
                      className="mx-2"
                      onPress={() => {
                        onClose();
                        start(templateId, classId);
                      }}
                    />
                  }
                />
              )}
            />
          </>
        )}
      </QueryView>
    </Sheet>
  );
};
