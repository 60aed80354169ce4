import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { dueMarker, LOCAL_MARKERS, type Marker } from '@/components/quality/wording';
import { Badge, Button, ListRow } from '@/components/ui';
import { useApiWrite } from '@/hooks/useApiWrite';
import { useCan } from '@/hooks/useCan';
import { useToday } from '@/hooks/useToday';
import { confirm } from '@/store/overlays';
import { useMembership } from '@/store/session';
import { announce } from '@/utils/announce';
import { shortDay } from '@/utils/dates';
import { dotted } from '@/utils/wording';
import { isOverdue } from '@sprout/core';

import type { Unfinished } from '../useUnfinished';

interface DraftRowProps {
  draft: Unfinished;
  /** Offers a principal to excuse it once it is overdue. */
  excusable?: boolean;
  /** The screen names the class already. */
  oneClass?: boolean;
}

export const DraftRow = ({ draft, excusable = false, oneClass = false }: DraftRowProps) => {
  const navigation = useNavigation();
  const today = useToday();
  const { userId } = useMembership();
  const manages = useCan('quality.manage');
  const removal = useApiWrite('deleteQualityRecord');
  const { id, className, templateName, dueOn, correcting, raterId, local } = draft;
  const standing: Marker =
    dueOn && !correcting
      ? dueMarker(dueOn, today)
      : { text: correcting ? 'Being corrected' : 'Draft', tone: 'mid' };
  const marker = local ? LOCAL_MARKERS[local] : standing;
  const started =
    raterId === userId ? 'Started by you' : raterId && `Started by ${draft.raterName}`;
  const missed = excusable && manages && isOverdue(dueOn, today) && !local && !correcting && dueOn;

  const excuse = async (due: string) => {
    const sure = await confirm({
      title: `Excuse ${className}?`,
      message: `“${templateName}”, due ${shortDay(due)}, will count as excused and will not come back.${raterId ? ' The scores entered so far are discarded.' : ''}`,
      confirmLabel: 'Excuse',
    });
    if (sure) announce(await removal.run({ id }), 'Excused');
  };

  return (
    <ListRow
      title={oneClass ? templateName : className}
      subtitle={dotted(!oneClass && templateName, missed && marker.text, started)}
      trailing={!missed && <Badge {...marker} />}
      actions={
        missed && (
          <View className="px-2">
            <Button
              title="Excuse"
              label={`Excuse ${className}, ${templateName}, due ${shortDay(missed)}`}
              variant="plain"
              compact
              loading={removal.busy}
              onPress={() => void excuse(missed)}
            />
          </View>
        )
      }
      onPress={() => navigation.navigate('QualityForm', { recordId: id })}
    />
  );
};
