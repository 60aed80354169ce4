import { Screen } from '@/components/common';

export const JoinOrCreateScreen = () => <Screen title="Join or create">{null}</Screen>;
