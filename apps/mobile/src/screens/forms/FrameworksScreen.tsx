import { Screen } from '@/components/common';
import { FormLibrary } from '@/components/forms/FormLibrary';
import { Text } from '@/components/ui';

const SECTIONS = [{ title: 'In use', holds: () => true }];

export const FrameworksScreen = () => (
  <Screen title="Frameworks">
    <Text color="muted">
      A framework lists what teachers look for when they assess a child. One with an age band is
      offered first in classes of that band.
    </Text>
    <FormLibrary kind="framework" sections={SECTIONS} />
  </Screen>
);
