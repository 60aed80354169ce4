import type { FeatureRoutes } from '@/navigation/types';

export interface AccountParams {
  SignIn: undefined;
  Register: undefined;
  JoinOrCreate: undefined;
  Me: undefined;
}

export const accountRoutes: FeatureRoutes<AccountParams> = {
  SignIn: {
    path: 'sign-in',
    title: 'Sign in',
    load: async () => (await import('./SignInScreen')).SignInScreen,
  },
  Register: {
    path: 'register',
    title: 'Register',
    load: async () => (await import('./RegisterScreen')).RegisterScreen,
  },
  JoinOrCreate: {
    path: 'join',
    title: 'Join or create',
    load: async () => (await import('./JoinOrCreateScreen')).JoinOrCreateScreen,
  },
  Me: {
    path: 'me',
    title: 'Me',
    load: async () => (await import('./MeScreen')).MeScreen,
  },
};
