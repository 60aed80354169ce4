import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';

import { DomainResults } from '@/components/reports/DomainResults';
import { ChildAvatar } from '@/components/roster/ChildAvatar';
import { Button, Card, Chip, ChipRow, InlineMessage, Sheet, Text, Titled } from '@/components/ui';
import { RowText } from '@/components/ui/RowText';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useWidths } from '@/hooks/useWidths';
import { latestReport, outlineReport, type TrendTerm } from '@sprout/core';

import { HighlightPicker } from '../assessment/HighlightPicker';
import { MomentPicker } from '../assessment/MomentPicker';
import { PupilNotices } from '../assessment/PupilNotices';
import { ReportPreview } from '../assessment/ReportPreview';
import { type DraftReportProps, useDraftReport } from '../assessment/useDraftReport';
import { DraftText } from '../form/DraftText';
import { useSubmitState } from '../form/useDraftState';

interface DeskPageProps extends DraftReportProps {
  /** Such as "12 of 16". */
  place: string;
}

const EarlierComment = ({ reportId, term }: TrendTerm) => {
  const comment = useApiQuery('getReport', { id: reportId }).data?.comment.trim();
  if (!comment) return null;

  return (
    <Titled title={`The comment of ${term}`}>
      <Card>
        <Text selectable>{comment}</Text>
      </Card>
    </Titled>
  );
};

/** One child's comment, with all that it is written from. */
export const DeskPage = ({ place, ...draft }: DeskPageProps) => {
  const { round, pupil, framework } = draft;
  const { child, target, name } = pupil;
  const navigation = useNavigation();
  const { laptop } = useWidths();
  const [previewing, setPreviewing] = useState(false);
  const locked = useSubmitState(target) !== 'none';
  const { content } = useDraftReport(draft);
  const { domains } = outlineReport(content);
  const lines = domains.flatMap(domain => domain.lines);
  const scored = lines.filter(line => line.value !== null).length;
  const earlier = latestReport(content.trend.slice(0, -1));
  const column = laptop ? 'flex-1 gap-3' : 'gap-3';

  return (
    <View className={laptop ? 'flex-row gap-6' : 'gap-3'}>
      <View className={column}>
        <View className="flex-row items-center gap-2.5">
          <ChildAvatar child={child} />
          <RowText
            title={name}
            subtitle={
              scored === lines.length
                ? `All ${scored} scored`
                : `${scored} of ${lines.length} scored`
            }
          />
          <Text variant="caption">{place}</Text>
        </View>
        <PupilNotices round={round} pupil={pupil} />
        {locked ? (
          <InlineMessage tone="high" text="Submitted. Only a principal can reopen it." />
        ) : (
          <>
            <DraftText
              target={target}
              field="comment"
              label="Comment for the family"
              hint="Saved as you type."
            />
            <ChipRow>
              {!round.schoolClass.archived && (
                <Chip
                  title="Add an observation"
                  icon="add"
                  onPress={() => navigation.navigate('ObservationEditor', { childId: child.id })}
                />
              )}
              <Chip title="Preview" icon="eye-outline" onPress={() => setPreviewing(true)} />
            </ChipRow>
            <MomentPicker target={target} />
            <HighlightPicker target={target} framework={framework} />
          </>
        )}
      </View>
      <View className={column}>
        {earlier && <EarlierComment {...earlier} />}
        <Titled title="Scores">
          <DomainResults domains={domains} />
        </Titled>
      </View>
      {previewing && (
        <Sheet
          visible
          title={`${name}, as the family will see it`}
          onClose={() => setPreviewing(false)}
          footer={
            <Button
              title="Back to the comment"
              variant="secondary"
              onPress={() => setPreviewing(false)}
            />
          }
        >
          <ReportPreview {...draft} />
        </Sheet>
      )}
    </View>
  );
};
