import { useNavigation } from '@react-navigation/native';

import { Badge, Button } from '@/components/ui';
import type { LocalObservation } from '@/hooks/useObservationDraft';
import { dotted } from '@/utils/wording';

import { ObservationCard } from './ObservationCard';

const STATES = {
  unsaved: { icon: 'create-outline', text: 'Draft', tone: 'mid' },
  queued: { icon: 'cloud-upload-outline', text: 'Waiting to sync', tone: 'action' },
  attention: { icon: 'alert-circle-outline', text: 'Not sent', tone: 'low' },
} as const;

interface DraftCardProps {
  draft: LocalObservation;
}

export const DraftCard = ({ draft: { id, childId, label, content, state } }: DraftCardProps) => {
  const navigation = useNavigation();
  const { icon, ...badge } = STATES[state];

  return (
    <ObservationCard
      content={content}
      icon={icon}
      byline={dotted('On this device', !!content.otherChildIds?.length && label)}
      corner={<Badge {...badge} />}
    >
      {state === 'attention' && (
        <Button
          compact
          variant="danger"
          title="See why"
          onPress={() => navigation.navigate('NeedsAttention')}
        />
      )}
      {state !== 'queued' && (
        <Button
          compact
          variant="secondary"
          title="Continue writing"
          onPress={() => navigation.navigate('ObservationEditor', { childId, draftId: id })}
        />
      )}
    </ObservationCard>
  );
};
