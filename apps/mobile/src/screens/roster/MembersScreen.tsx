import { Screen } from '@/components/common';

export const MembersScreen = () => <Screen title="Members">{null}</Screen>;
