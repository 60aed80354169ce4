import { EmptyState, QueryView, Screen } from '@/components/common';
import { Button, ButtonRow } from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useApiWrite } from '@/hooks/useApiWrite';
import { useDownload } from '@/hooks/useDownload';
import type { RouteProps } from '@/navigation/types';
import { confirm } from '@/store/overlays';
import { useMembership } from '@/store/session';
import { announce } from '@/utils/announce';

import { CounterpartGaps } from './result/CounterpartGaps';
import { headingOf } from './result/headingOf';
import { RaisedActions } from './result/RaisedActions';
import { ScoreSummary } from './result/ScoreSummary';

export const QualityResultScreen = ({ route, navigation }: RouteProps<'QualityResult'>) => {
  const { recordId } = route.params;
  const { role } = useMembership();
  const query = useApiQuery('getQualityResult', { id: recordId });
  const pdf = useDownload('getQualityRecordPdf');
  const reopening = useApiWrite('reopenQualityRecord');
  const submitted = query.data?.record.status === 'submitted';
  const openForm = () => navigation.replace('QualityForm', { recordId });

  const reopen = async () => {
    const sure = await confirm({
      title: 'Reopen this record?',
      message:
        'It becomes a draft with its scores, notes and date kept, and leaves the dashboard until it is submitted again.',
      confirmLabel: 'Reopen',
    });
    if (sure && announce(await reopening.run({ id: recordId }), 'Reopened')) openForm();
  };

  return (
    <Screen
      {...headingOf(query.data?.record)}
      onRefresh={query.refetch}
      action={
        submitted && (
          <Button
            title="PDF"
            variant="plain"
            compact
            loading={pdf.busy}
            onPress={() => void pdf.run({ id: recordId })}
          />
        )
      }
      footer={
        submitted && (
          <ButtonRow>
            <Button
              title="Every item"
              variant="secondary"
              onPress={() => navigation.navigate('QualityItems', { recordId })}
            />
            <Button title="Done" onPress={navigation.goBack} />
          </ButtonRow>
        )
      }
    >
      <QueryView query={query}>
        {result =>
          submitted ? (
            <>
              <ScoreSummary result={result} />
              <RaisedActions items={result.actionItems} />
              <CounterpartGaps result={result} />
              {role === 'principal' && (
                <Button
                  title="Reopen to correct"
                  icon="create-outline"
                  variant="plain"
                  loading={reopening.busy}
                  onPress={() => void reopen()}
                />
              )}
            </>
          ) : (
            <EmptyState
              icon="create-outline"
              title="This is a draft"
              message="It has a result once it is submitted."
              action={{ title: 'Open the draft', onPress: openForm }}
            />
          )
        }
      </QueryView>
    </Screen>
  );
};
