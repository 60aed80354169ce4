import { openSettings } from 'expo-linking';

import { Button, InlineMessage } from '@/components/ui';
import type { PickProblem } from '@/services/photos/pick';

interface PhotoProblemProps {
  problem: PickProblem | null;
}

const EXPLANATIONS = {
  camera: 'Sprout needs permission to use the camera to take a photo.',
  library: 'Sprout needs permission to see your photos to add one.',
};

/** Browsers never deny the permission, so the link to Settings appears only on phones. */
export const PhotoProblem = ({ problem }: PhotoProblemProps) =>
  problem && 'denied' in problem ? (
    <InlineMessage
      tone="mid"
      text={`${EXPLANATIONS[problem.denied]} You can still save without it.`}
      action={<Button compact variant="plain" title="Open Settings" onPress={openSettings} />}
    />
  ) : (
    <InlineMessage text={problem?.message} />
  );
