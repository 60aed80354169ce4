import { Screen } from '@/components/common';

export const HomeScreen = () => <Screen title="Home">{null}</Screen>;
