import { useState } from 'react';
import { View } from 'react-native';

import { EmptyState, QueryView, Screen } from '@/components/common';
import { RecordGone } from '@/components/quality/RecordGone';
import { usePlaceName } from '@/components/quality/usePlaceName';
import { RECORD_WORDS } from '@/components/quality/wording';
import { Button, ButtonRow, FormField, InlineMessage } from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useApiWrite } from '@/hooks/useApiWrite';
import { useCan } from '@/hooks/useCan';
import { useDownload } from '@/hooks/useDownload';
import type { RouteProps } from '@/navigation/types';
import { confirm } from '@/store/overlays';
import { announce } from '@/utils/announce';
import { statusOf } from '@/utils/failure';
import type { QualityResult } from '@sprout/core';

import { ActionSheets, type ActionTask } from './actions/ActionSheets';
import { CounterpartGaps } from './result/CounterpartGaps';
import { headingOf } from './result/headingOf';
import { Improvements } from './result/Improvements';
import { RaisedActions } from './result/RaisedActions';
import { Replies } from './result/Replies';
import { ScoreSummary } from './result/ScoreSummary';
import { useReply } from './result/useReply';
import { VisitWords } from './result/VisitWords';
import { WithdrawSheet } from './result/WithdrawSheet';

export const QualityResultScreen = ({ route, navigation }: RouteProps<'QualityResult'>) => {
  const placeName = usePlaceName();
  const { recordId } = route.params;
  const manages = useCan('quality.manage');
  const query = useApiQuery('getQualityResult', { id: recordId });
  const pdf = useDownload('getQualityRecordPdf');
  const reopening = useApiWrite('reopenQualityRecord');
  const [task, setTask] = useState<ActionTask>();
  const [withdrawing, setWithdrawing] = useState<QualityResult>();
  const record = query.data?.record;
  const reply = useReply(record);
  const submitted = record?.status === 'submitted';
  const openForm = () => navigation.replace('QualityForm', { recordId });

  const reopen = async () => {
    const sure = await confirm({
      title: 'Correct this record?',
      message:
        'It leaves the dashboard until you submit the correction. If you cancel the correction, it comes back as it is now.',
      confirmLabel: 'Reopen',
    });
    if (sure && announce(await reopening.run({ id: recordId }), 'Reopened')) openForm();
  };

  const withdrawButton = (result: QualityResult) => (
    <Button title="Withdraw" variant="danger" compact onPress={() => setWithdrawing(result)} />
  );

  const draftView = (result: QualityResult) => {
    const { correcting, kind } = result.record;
    return (
      <>
        <EmptyState
          icon="create-outline"
          title={correcting ? `This ${RECORD_WORDS[kind]} is being corrected` : 'This is a draft'}
          message="It has a result once it is submitted."
          action={{
            title: correcting ? 'Open the correction' : 'Open the draft',
            onPress: openForm,
          }}
        />
        {correcting && manages && <View className="items-center">{withdrawButton(result)}</View>}
      </>
    );
  };

  const resultView = (result: QualityResult) => (
    <>
      {result.record.correcting && (
        <InlineMessage
          tone="action"
          text="The principal is correcting this. You see it as it was submitted."
        />
      )}
      <VisitWords record={result.record} />
      <ScoreSummary result={result} />
      <RaisedActions result={result} />
      <Improvements result={result} onTask={setTask} />
      {result.record.kind === 'inspection' &&
        (manages || result.record.acknowledgements.length > 0) && (
          <Replies record={result.record} />
        )}
      {reply.open && (
        <FormField
          control={reply.state.control}
          name="reply"
          label="Your reply (optional)"
          multiline
        />
      )}
      <CounterpartGaps result={result} />
      {manages && (
        <View className="flex-row flex-wrap justify-center gap-x-4">
          <Button
            title="Reopen to correct"
            icon="create-outline"
            variant="plain"
            compact
            loading={reopening.busy}
            onPress={() => void reopen()}
          />
          {withdrawButton(result)}
        </View>
      )}
    </>
  );

  return (
    <Screen
      {...headingOf(record, placeName)}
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
          <>
            <InlineMessage text={reply.state.failure} />
            <ButtonRow>
              <Button
                title="Every item"
                variant="secondary"
                onPress={() => navigation.navigate('QualityItems', { recordId })}
              />
              {reply.owed || reply.state.dirty ? (
                <Button
                  title={reply.state.dirty ? 'Send reply' : 'I have read it'}
                  loading={reply.state.saving}
                  onPress={reply.send}
                />
              ) : (
                <Button title="Done" onPress={navigation.goBack} />
              )}
            </ButtonRow>
          </>
        )
      }
    >
      {statusOf(query.error) === 404 ? (
        <RecordGone />
      ) : (
        <QueryView query={query}>{submitted ? resultView : draftView}</QueryView>
      )}
      <ActionSheets task={task} onClose={() => setTask(undefined)} />
      {withdrawing && (
        <WithdrawSheet
          result={withdrawing}
          onWithdrawn={navigation.goBack}
          onClose={() => setWithdrawing(undefined)}
        />
      )}
    </Screen>
  );
};
