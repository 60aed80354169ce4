import { Screen } from '@/components/common';

export const NoticeScreen = () => <Screen title="Notice">{null}</Screen>;
