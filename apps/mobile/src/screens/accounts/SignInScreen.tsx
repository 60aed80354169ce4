import { Screen } from '@/components/common';

export const SignInScreen = () => <Screen title="Sign in">{null}</Screen>;
