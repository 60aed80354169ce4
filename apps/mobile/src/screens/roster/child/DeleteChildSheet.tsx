import { useState } from 'react';

import { QueryView } from '@/components/common';
import { PhotoStrip } from '@/components/photos/PhotoStrip';
import { useChildLabel } from '@/components/roster/useChildLabel';
import { Button, CheckRow, InlineMessage, RowGroup, Sheet, Text, Titled } from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useApiWrite } from '@/hooks/useApiWrite';
import { toast } from '@/store/overlays';
import { countOf } from '@/utils/wording';
import type { Child, OutputOf } from '@sprout/core';

const lossesOf = (counts: OutputOf<'countChildRecords'>): string =>
  [
    countOf(counts.assessments, 'assessment and its report', 'assessments and their reports'),
    countOf(counts.observations, 'observation'),
    countOf(counts.growthBooks, 'growth book'),
    countOf(counts.threads, 'conversation'),
    'the profile and its photos',
  ]
    .filter(line => !line.startsWith('0 '))
    .map(line => `• ${line}`)
    .join('\n');

interface DeleteChildSheetProps {
  child: Child;
  onDeleted: () => void;
  onClose: () => void;
}

/** Deletes a child after saying, from fresh counts, what goes too. */
export const DeleteChildSheet = ({ child, onDeleted, onClose }: DeleteChildSheetProps) => {
  const label = useChildLabel(child);
  const query = useApiQuery('countChildRecords', { id: child.id });
  const remove = useApiWrite('deleteChild');
  const [allCopies, setAllCopies] = useState(false);

  const send = async () => {
    if (!(await remove.run({ id: child.id, allCopies })).ok) return;
    onDeleted();
    toast(`Deleted ${child.name}`);
  };

  return (
    <Sheet
      visible
      title={`Delete ${label}?`}
      onClose={onClose}
      footer={
        <>
          <InlineMessage text={remove.message} />
          <Button
            title="Delete"
            variant="danger"
            disabled={!query.data || query.isFetching}
            loading={remove.busy}
            onPress={send}
          />
        </>
      }
    >
      <QueryView query={query}>
        {counts => (
          <>
            <Text>This cannot be undone. The family also loses:</Text>
            <Text>{lossesOf(counts)}</Text>
            <Text color="muted">If the child has only left, archive instead.</Text>
            {counts.shared.observations > 0 && (
              <Titled title="Shared with other children">
                <Text>
                  Other children’s records hold {countOf(counts.shared.observations, 'observation')}{' '}
                  of this child, with {countOf(counts.shared.photos, 'photo')}. Their families keep
                  those, unless you remove them too.
                </Text>
                <PhotoStrip photos={counts.shared.photoUrls} label="Shared photos" />
                <RowGroup>
                  <CheckRow
                    title="Remove them for every child"
                    checked={allCopies}
                    onChange={setAllCopies}
                  />
                </RowGroup>
              </Titled>
            )}
          </>
        )}
      </QueryView>
    </Sheet>
  );
};
