import { useNavigation } from '@react-navigation/native';

import { usePlaceName } from '@/components/quality/usePlaceName';
import { dueMarker, LOCAL_MARKERS, type Marker } from '@/components/quality/wording';
import { Badge, ListRow } from '@/components/ui';
import { useToday } from '@/hooks/useToday';
import { useMembership } from '@/store/session';
import { dotted } from '@/utils/wording';

import type { Unfinished } from '../useUnfinished';

interface DraftRowProps {
  draft: Unfinished;
  /** The screen names the class already. */
  oneClass?: boolean;
}

function markerOf({ local, correcting, dueOn }: Unfinished, today: string): Marker {
  if (local) return LOCAL_MARKERS[local];
  if (correcting) return { text: 'Being corrected', tone: 'mid' };
  return dueOn ? dueMarker(dueOn, today) : { text: 'Draft', tone: 'mid' };
}

export const DraftRow = ({ draft, oneClass = false }: DraftRowProps) => {
  const navigation = useNavigation();
  const today = useToday();
  const { userId } = useMembership();
  const className = usePlaceName()(draft);
  const { id, templateName, raterId, raterName } = draft;
  const started = raterId && `Started by ${raterId === userId ? 'you' : raterName}`;

  return (
    <ListRow
      title={oneClass ? templateName : className}
      subtitle={dotted(!oneClass && templateName, started)}
      trailing={<Badge {...markerOf(draft, today)} />}
      onPress={() => navigation.navigate('QualityForm', { recordId: id })}
    />
  );
};
