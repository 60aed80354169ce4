import { Screen } from '@/components/common';

export const QualityScreen = () => <Screen title="Quality">{null}</Screen>;
