import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';

import { ChildAvatar } from '@/components/roster/ChildAvatar';
import { Badge, ListRow } from '@/components/ui';
import type { Tone } from '@/config/theme';
import { dotted } from '@/utils/wording';
import type { Framework } from '@sprout/core';

import type { Standing } from './standing';
import type { StandingRow } from './standing-rows';
import { formParamsOf, isPresent } from '../assessment/usePupils';

interface PupilRowProps extends Omit<StandingRow, 'id'> {
  frameworks: readonly Framework[];
}

const BADGES: Record<Standing['stage'], { text: string; tone: Tone }> = {
  notStarted: { text: 'Not started', tone: 'neutral' },
  excused: { text: 'Excused', tone: 'neutral' },
  draft: { text: 'Draft', tone: 'mid' },
  complete: { text: 'Ready to submit', tone: 'action' },
  attention: { text: 'Needs attention', tone: 'low' },
  queued: { text: 'Waiting to send', tone: 'action' },
  submitted: { text: 'Report', tone: 'high' },
};

export const PupilRow = memo(
  ({ pupil, standing, counted, frameworkId, frameworks }: PupilRowProps) => {
    const navigation = useNavigation();
    const { stage, progress, reportId, sentBack, hasComment } = standing;
    const { owed, ownFramework } = pupil;
    const { text, tone } = BADGES[stage];
    const other = frameworks.find(({ id }) => id === frameworkId);
    const badge =
      stage === 'notStarted' && !counted
        ? 'Not assessed'
        : `${text} ${stage === 'draft' ? progress : ''}`;

    return (
      <ListRow
        title={pupil.name}
        subtitle={dotted(
          !isPresent(pupil) && 'Has left the class',
          stage === 'excused' && owed?.excusedFor,
          other && `On ${other.name}`,
          ownFramework && owed?.countedIn && `Counts in ${owed.countedIn}`,
          sentBack && 'Sent back',
          stage === 'complete' && !hasComment && 'No comment yet'
        )}
        leading={<ChildAvatar child={pupil.child} />}
        trailing={<Badge text={badge.trim()} tone={tone} />}
        onPress={() =>
          stage === 'submitted' && reportId
            ? navigation.navigate('Report', { reportId })
            : navigation.navigate('AssessmentForm', {
                ...formParamsOf(pupil),
                ...(frameworkId && { frameworkId }),
              })
        }
      />
    );
  }
);
PupilRow.displayName = 'PupilRow';
