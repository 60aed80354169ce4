import { Screen } from '@/components/common';

export const ChildDetailScreen = () => <Screen title="Child">{null}</Screen>;
