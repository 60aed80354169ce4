import { Screen } from '@/components/common';

export const ActionItemsScreen = () => <Screen title="Action items">{null}</Screen>;
