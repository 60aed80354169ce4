import { Screen } from '@/components/common';

export const NeedsAttentionScreen = () => <Screen title="Needs attention">{null}</Screen>;
