import { useState } from 'react';

import { IconButton } from '@/components/ui';
import { countOf } from '@/utils/wording';

import { LinkedObservations } from '../assessment/LinkedObservations';

interface EvidenceButtonProps {
  childId: string;
  indicatorId: string;
  subject: string;
  count: number;
}

/** Only an icon, so that no score button moves under a finger when the counts arrive. */
export const EvidenceButton = ({ childId, indicatorId, subject, count }: EvidenceButtonProps) => {
  const [open, setOpen] = useState(false);

  return (
    <>
      <IconButton
        icon="eye-outline"
        color="action"
        label={`${countOf(count, 'observation')}: ${subject}`}
        onPress={() => setOpen(true)}
      />
      {open && (
        <LinkedObservations {...{ childId, indicatorId, subject }} onClose={() => setOpen(false)} />
      )}
    </>
  );
};
