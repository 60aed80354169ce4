import { Screen } from '@/components/common';

export const MeScreen = () => <Screen title="Me">{null}</Screen>;
