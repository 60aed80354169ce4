import { Screen } from '@/components/common';

export const GrowthScreen = () => <Screen title="Growth">{null}</Screen>;
