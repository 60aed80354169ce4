import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { EmptyState } from '@/components/common';
import { FamilyReach } from '@/components/reports/FamilyReach';
import { Badge, ListRow, RowGroup, Segmented } from '@/components/ui';
import { dotted } from '@/utils/wording';
import type { ClassDelivery, ClassProgress } from '@sprout/core';

import { HeldClass } from './HeldClass';

interface TermReportsProps {
  term: string;
  progress: readonly ClassProgress[];
  deliveries: readonly ClassDelivery[];
}

type Part = 'held' | 'waiting' | 'released';

const NONE: Record<Part, string> = {
  held: 'Nothing waits for you',
  waiting: 'Nothing is left to submit',
  released: 'No report has gone out yet',
};

/** A term's reports by where they are: with the principal, with the teachers, or with the families. */
export const TermReports = ({ term, progress, deliveries }: TermReportsProps) => {
  const navigation = useNavigation();
  const parts = {
    held: deliveries.filter(each => each.held > 0),
    waiting: progress.filter(each => each.submitted < each.childCount),
    released: deliveries.filter(each => each.families > 0),
  };
  const [chosen, choose] = useState<Part>();
  const part =
    chosen ?? (['held', 'released'] as const).find(each => parts[each].length > 0) ?? 'waiting';
  const held = parts.held.reduce((sum, each) => sum + each.held, 0);
  const waiting = parts.waiting.reduce((sum, each) => sum + each.childCount - each.submitted, 0);

  return (
    <>
      <Segmented
        options={[
          { value: 'held', label: `To read ${held}` },
          { value: 'waiting', label: `Waiting ${waiting}` },
          { value: 'released', label: 'Released' },
        ]}
        value={part}
        onChange={choose}
      />
      {parts[part].length === 0 && <EmptyState icon="document-text-outline" title={NONE[part]} />}
      {part === 'held' &&
        parts.held.map(delivery => (
          <HeldClass
            key={delivery.classId}
            delivery={delivery}
            progress={progress.find(each => each.classId === delivery.classId)}
            term={term}
          />
        ))}
      {part === 'waiting' && (
        <RowGroup>
          {parts.waiting.map(({ classId, className, submitted, childCount, returned, excused }) => (
            <ListRow
              key={classId}
              title={className}
              subtitle={dotted(
                `${submitted} of ${childCount} submitted`,
                excused > 0 && `${excused} excused`
              )}
              trailing={returned > 0 && <Badge text={`${returned} sent back`} tone="mid" />}
              onPress={() => navigation.navigate('ClassAssessments', { classId, term })}
            />
          ))}
        </RowGroup>
      )}
      {part === 'released' && (
        <RowGroup>
          {parts.released.map(each => (
            <FamilyReach key={each.classId} title={each.className} delivery={each} term={term} />
          ))}
        </RowGroup>
      )}
    </>
  );
};
