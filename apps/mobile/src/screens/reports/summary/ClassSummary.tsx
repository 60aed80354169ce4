import { EmptyState, QueryView, Screen } from '@/components/common';
import { RoundPickers } from '@/components/reports/RoundPickers';
import { Text } from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';
import type { Round } from '@/hooks/useRound';

import { Completion } from './Completion';
import { DomainMeans } from './DomainMeans';
import { ExportButton } from './ExportButton';
import { PlanNext } from './PlanNext';

interface ClassSummaryProps {
  round: Round;
}

export const ClassSummary = ({ round }: ClassSummaryProps) => {
  const { framework, term, schoolClass } = round;
  const input = { frameworkId: framework.id, term: term.id, classId: schoolClass.id };
  const query = useApiQuery('getAssessmentSummary', input);

  return (
    <Screen
      title={schoolClass.name}
      subtitle="Assessment summary"
      action={<ExportButton input={input} />}
      toolbar={<RoundPickers round={round} />}
      onRefresh={query.refetch}
    >
      <QueryView query={query}>
        {({ overall, classes }) => (
          <>
            {overall.childCount + overall.excused > 0 && <Completion figures={overall} />}
            {classes[0]?.ownFramework === false && (
              <Text variant="caption" className="px-1">
                This is not the class’s framework this term, so only the children who were assessed
                on it are counted.
              </Text>
            )}
            {overall.domainScores.length > 0 ? (
              <>
                <DomainMeans figures={overall} input={input} levels={framework.levels} />
                <PlanNext spread={overall.spread} />
              </>
            ) : (
              <EmptyState
                icon="stats-chart-outline"
                title="Nothing submitted yet"
                message="Means appear with the first report on this framework. You can also choose another term or framework."
              />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
};
