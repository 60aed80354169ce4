import { useNavigation } from '@react-navigation/native';

import { Button, RowGroup, Titled } from '@/components/ui';
import type { QualityDashboard } from '@sprout/core';

import { DraftRow } from '../records/DraftRow';

interface OverdueChecksProps {
  dashboard: QualityDashboard;
}

const SHOWN = 4;

export const OverdueChecks = ({ dashboard: { overdue, overdueCount } }: OverdueChecksProps) => {
  const navigation = useNavigation();
  if (overdueCount === 0) return null;

  return (
    <Titled
      title="Overdue self-checks"
      action={
        <Button
          title={overdueCount > SHOWN ? `See all ${overdueCount}` : 'Manage'}
          variant="plain"
          compact
          onPress={() => navigation.navigate('SelfChecks')}
        />
      }
    >
      <RowGroup>
        {overdue.slice(0, SHOWN).map(record => (
          <DraftRow key={record.id} draft={record} />
        ))}
      </RowGroup>
    </Titled>
  );
};
