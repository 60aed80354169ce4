import { Screen } from '@/components/common';

export const RegisterScreen = () => <Screen title="Register">{null}</Screen>;
