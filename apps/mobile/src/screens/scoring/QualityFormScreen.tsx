import { Screen } from '@/components/common';

export const QualityFormScreen = () => <Screen title="Checklist">{null}</Screen>;
