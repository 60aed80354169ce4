import { EmptyState, QueryView, Screen } from '@/components/common';
import { RoundPickers } from '@/components/reports/RoundPickers';
import { useApiQuery } from '@/hooks/useApiQuery';
import type { Round } from '@/hooks/useRound';

import { ClassRows } from './ClassRows';
import { Completion } from './Completion';
import { DomainMeans } from './DomainMeans';
import { ExportButton } from './ExportButton';
import { PlanNext } from './PlanNext';

interface SummaryProps {
  round: Round;
  /** Absent for all of the classes that the user may see. */
  classId: string | undefined;
}

export const Summary = ({ round, classId }: SummaryProps) => {
  const input = { frameworkId: round.framework.id, term: round.term.id, classId };
  const query = useApiQuery('getAssessmentSummary', input);

  return (
    <Screen
      title={classId ? round.schoolClass.name : 'All classes'}
      subtitle="Assessment summary"
      action={<ExportButton input={input} />}
      toolbar={<RoundPickers round={round} />}
      onRefresh={query.refetch}
    >
      <QueryView query={query}>
        {({ overall, classes, previousTerm }) => (
          <>
            {overall.childCount > 0 && <Completion figures={overall} />}
            {overall.submitted > 0 ? (
              <>
                <DomainMeans
                  figures={overall}
                  previousTerm={previousTerm}
                  levels={round.framework.levels}
                />
                <PlanNext spread={overall.spread} />
              </>
            ) : (
              <EmptyState
                icon="stats-chart-outline"
                title="Nothing submitted yet"
                message="Means appear with the first report. You can also choose another term or framework."
              />
            )}
            {!classId && <ClassRows classes={classes} {...input} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
};
