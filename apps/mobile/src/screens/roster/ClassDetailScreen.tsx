import { Screen } from '@/components/common';

export const ClassDetailScreen = () => <Screen title="Class">{null}</Screen>;
