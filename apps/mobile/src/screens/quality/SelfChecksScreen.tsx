import { Screen } from '@/components/common';

export const SelfChecksScreen = () => <Screen title="Self-checks">{null}</Screen>;
