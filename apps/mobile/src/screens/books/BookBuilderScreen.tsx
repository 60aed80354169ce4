import { Screen } from '@/components/common';

export const BookBuilderScreen = () => <Screen title="Growth book">{null}</Screen>;
