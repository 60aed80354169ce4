import { Screen } from '@/components/common';

export const BookScreen = () => <Screen title="Growth book">{null}</Screen>;
