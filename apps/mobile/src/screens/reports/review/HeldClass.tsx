import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { Badge, Button, ButtonRow, Card, IconButton, ProgressBar } from '@/components/ui';
import { RowText } from '@/components/ui/RowText';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useDownload } from '@/hooks/useDownload';
import { countOf, dotted } from '@/utils/wording';
import { type ClassDelivery, type ClassProgress, isHeld } from '@sprout/core';

import { useRelease } from './useRelease';

interface HeldClassProps {
  delivery: ClassDelivery;
  progress: ClassProgress | undefined;
  term: string;
}

/** A class with reports that wait for the principal. */
export const HeldClass = ({ delivery, progress, term }: HeldClassProps) => {
  const { classId, className, held, reviewed, noComment } = delivery;
  const navigation = useNavigation();
  const reports = useApiQuery('getClassReports', { id: classId, term }).data?.reports.filter(
    isHeld
  );
  const { release, busy } = useRelease();
  const pdf = useDownload('getClassReportsPdf');
  const { childCount = 0, submitted = 0, returned = 0 } = progress ?? {};
  const toCome = childCount - submitted - returned;

  return (
    <Card role="group" aria-label={className}>
      <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
        <RowText
          title={className}
          subtitle={dotted(
            `${reviewed} of ${held} read`,
            returned > 0 && `${returned} sent back`,
            toCome > 0 && `${toCome} to come`
          )}
        />
        {noComment > 0 && (
          <Badge text={`${countOf(noComment, 'has', 'have')} no comment`} tone="mid" />
        )}
        <IconButton
          icon="print-outline"
          color="action"
          label={`Print the held reports: ${className}`}
          disabled={pdf.busy}
          className="-mr-2"
          onPress={() => void pdf.run({ id: classId, term, only: 'held' })}
        />
      </View>
      <ProgressBar value={reviewed} max={held} label="Read" />
      <ButtonRow>
        <Button
          title={reviewed < held ? 'Read next' : 'Read again'}
          variant={reviewed < held ? 'primary' : 'secondary'}
          compact
          onPress={() => navigation.navigate('ReportReview', { classId, term })}
        />
        <Button
          title={`Release ${held}`}
          variant={reviewed < held ? 'secondary' : 'primary'}
          compact
          loading={busy}
          disabled={!reports?.length}
          onPress={() => void release(reports ?? [])}
        />
      </ButtonRow>
    </Card>
  );
};
