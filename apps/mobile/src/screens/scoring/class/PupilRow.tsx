import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';

import { PrivateImage } from '@/components/photos/PrivateImage';
import { Avatar, Badge, ListRow } from '@/components/ui';
import type { Tone } from '@/config/theme';

import type { Standing } from './standing';
import { formParamsOf, isPresent, type Pupil } from '../assessment/usePupils';

interface PupilRowProps {
  pupil: Pupil;
  standing: Standing;
}

const BADGES: Record<Standing['stage'], { text: string; tone: Tone }> = {
  notStarted: { text: 'Not started', tone: 'neutral' },
  draft: { text: 'Draft', tone: 'mid' },
  complete: { text: 'Ready to submit', tone: 'action' },
  attention: { text: 'Needs attention', tone: 'low' },
  queued: { text: 'Waiting to send', tone: 'action' },
  submitted: { text: 'Report', tone: 'high' },
};

export const PupilRow = memo(
  ({ pupil, standing: { stage, progress, reportId } }: PupilRowProps) => {
    const navigation = useNavigation();
    const { name, photoUrl } = pupil.child;
    const { text, tone } = BADGES[stage];

    return (
      <ListRow
        title={name}
        subtitle={isPresent(pupil) ? undefined : 'Has left the class'}
        leading={<Avatar name={name}>{photoUrl ? <PrivateImage photo={photoUrl} /> : null}</Avatar>}
        trailing={<Badge text={stage === 'draft' ? `${text} ${progress}` : text} tone={tone} />}
        onPress={() =>
          stage === 'submitted' && reportId
            ? navigation.navigate('Report', { reportId })
            : navigation.navigate('AssessmentForm', formParamsOf(pupil))
        }
      />
    );
  }
);
PupilRow.displayName = 'PupilRow';
