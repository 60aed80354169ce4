import { Screen } from '@/components/common';

export const QualityResultScreen = () => <Screen title="Result">{null}</Screen>;
