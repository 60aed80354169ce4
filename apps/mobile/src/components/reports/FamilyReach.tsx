import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { QueryView } from '@/components/common';
import { Badge, Button, Disclosure, ListRow, Text } from '@/components/ui';
import { RowText } from '@/components/ui/RowText';
import type { Tone } from '@/config/theme';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useDownload } from '@/hooks/useDownload';
import { countOf } from '@/utils/wording';
import { childLabels, type ClassDelivery, type ClassReport, isUnopened } from '@sprout/core';

interface FamilyReachProps {
  title: string;
  delivery: ClassDelivery;
  term: string;
}

const BADGES: Partial<Record<ClassReport['state'], { text: string; tone: Tone }>> = {
  unopened: { text: 'Not opened', tone: 'neutral' },
  noFamily: { text: 'No family joined', tone: 'mid' },
  unknown: { text: 'Not known', tone: 'neutral' },
};

const Unopened = ({ delivery, term }: Omit<FamilyReachProps, 'title'>) => {
  const { classId, families } = delivery;
  const navigation = useNavigation();
  const query = useApiQuery('getClassReports', { id: classId, term });
  const pdf = useDownload('getClassReportsPdf');

  return (
    <QueryView query={query}>
      {({ reports }) => {
        const labelOf = childLabels(reports.map(each => each.child));
        const unopened = reports.filter(isUnopened);
        const elsewhere =
          families - delivery.opened - new Set(unopened.map(each => each.child.id)).size;
        const away =
          elsewhere > 0 &&
          `${countOf(elsewhere, 'child is', 'children are')} now in another class. The principal can see and print theirs.`;
        return unopened.length === 0 ? (
          <Text color="muted" className="pb-3">
            {away || 'There is nobody left to remind.'}
          </Text>
        ) : (
          <View className="pb-1.5">
            {unopened.map(({ id, child, state, extra }) => (
              <ListRow
                key={id}
                title={labelOf(child)}
                subtitle={extra ?? undefined}
                trailing={BADGES[state] && <Badge {...BADGES[state]} />}
                onPress={() => navigation.navigate('Report', { reportId: id })}
              />
            ))}
            {away && <Text variant="caption">{away}</Text>}
            <Button
              title={unopened.length === 1 ? 'Print this one' : `Print these ${unopened.length}`}
              variant="plain"
              compact
              loading={pdf.busy}
              onPress={() => void pdf.run({ id: classId, term, only: 'unopened' })}
            />
          </View>
        );
      }}
    </QueryView>
  );
};

/** How many of a class's families have opened their report. It unfolds to those who have not. */
export const FamilyReach = ({ title, delivery, term }: FamilyReachProps) => {
  const { opened, families, partlyKnown } = delivery;
  const count = `${opened} of ${families} ${families === 1 ? 'family has' : 'families have'} opened it`;
  const subtitle = partlyKnown ? `${count} since Sprout began to record that` : count;

  return (
    <Disclosure
      summary={
        <View className="flex-row">
          <RowText title={title} subtitle={subtitle} />
        </View>
      }
      className="py-3"
    >
      <Unopened delivery={delivery} term={term} />
    </Disclosure>
  );
};
