import { Screen } from '@/components/common';

export const FrameworksScreen = () => <Screen title="Frameworks">{null}</Screen>;
