import { Screen } from '@/components/common';

export const MessagesScreen = () => <Screen title="Messages">{null}</Screen>;
