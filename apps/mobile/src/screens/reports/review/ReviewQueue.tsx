import { useEffect, useState } from 'react';
import { View } from 'react-native';

import { QueryView, Screen } from '@/components/common';
import { ReportBody } from '@/components/reports/ReportBody';
import { Button, IconButton, InlineMessage } from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useTopOnChange } from '@/hooks/useTopOnChange';
import { markRead } from '@/services/sync/read-marks';
import { dotted } from '@/utils/wording';
import { childLabels, type ClassReport } from '@sprout/core';

import { ReopenButton } from './ReopenButton';
import { useRelease } from './useRelease';

interface ReviewQueueProps {
  /** A class's held reports. There is at least one. */
  reports: ClassReport[];
  onDone: () => void;
}

const firstUnread = (reports: readonly ClassReport[]): ClassReport | undefined =>
  reports.find(each => each.state === 'held');

/** One report at a time, as the family will get it, starting at the first that is unread. */
export const ReviewQueue = ({ reports, onDone }: ReviewQueueProps) => {
  const [shownId, show] = useState(() => (firstUnread(reports) ?? reports[0])?.id);
  const place = Math.max(
    0,
    reports.findIndex(({ id }) => id === shownId)
  );
  const [previous, shown, next] = [-1, 0, 1].map(step => reports[place + step]);
  const query = useApiQuery('getReportContent', shown ? { id: shown.id } : null);
  // Fetched ahead, so that Next shows it at once.
  useApiQuery('getReportContent', next ? { id: next.id } : null);
  const readId = query.data?.report.id;
  useEffect(() => {
    if (readId) void markRead('markHeldReportRead', { id: readId });
  }, [readId]);
  const { release, busy } = useRelease();
  const scrollRef = useTopOnChange(shown?.id);
  if (!shown) return null;

  const releaseAll = async () => {
    if (await release(reports)) onDone();
  };

  return (
    <Screen
      scrollRef={scrollRef}
      title={childLabels(reports.map(each => each.child))(shown.child)}
      subtitle={dotted(`${place + 1} of ${reports.length}`, query.data?.report.term, shown.extra)}
      footer={
        <View className="flex-row flex-wrap items-center gap-2.5">
          <IconButton
            icon="chevron-back"
            label="Previous report"
            disabled={!previous}
            className="bg-action-tint"
            onPress={() => show(previous?.id)}
          />
          {query.data && (
            <ReopenButton
              key={shown.id}
              report={query.data.report}
              title="Send back"
              onReopened={() => show((next ?? previous)?.id)}
            />
          )}
          <Button
            title={next ? 'Next' : `Release ${reports.length}`}
            className="grow"
            loading={busy}
            onPress={() => (next ? show(next.id) : void releaseAll())}
          />
        </View>
      }
    >
      {!shown.hasComment && <InlineMessage tone="mid" text="This report has no comment." />}
      <QueryView query={query}>
        {content => <ReportBody key={shown.id} content={content} />}
      </QueryView>
    </Screen>
  );
};
