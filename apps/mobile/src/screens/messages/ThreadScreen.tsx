import { Screen } from '@/components/common';

export const ThreadScreen = () => <Screen title="Conversation">{null}</Screen>;
