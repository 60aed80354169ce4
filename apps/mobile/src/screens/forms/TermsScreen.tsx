import { Screen } from '@/components/common';

export const TermsScreen = () => <Screen title="Terms">{null}</Screen>;
