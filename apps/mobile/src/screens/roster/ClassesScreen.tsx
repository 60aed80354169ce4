import { Screen } from '@/components/common';

export const ClassesScreen = () => <Screen title="Classes">{null}</Screen>;
