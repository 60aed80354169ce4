import { Screen } from '@/components/common';

export const ResourcesScreen = () => <Screen title="Resources">{null}</Screen>;
