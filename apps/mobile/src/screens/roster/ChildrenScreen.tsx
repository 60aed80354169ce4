import { Screen } from '@/components/common';

export const ChildrenScreen = () => <Screen title="Children">{null}</Screen>;
