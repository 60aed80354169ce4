import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect } from 'react';
import { Platform, useColorScheme } from 'react-native';

import { JoinLinkGuide } from '@/components/roster/JoinLinkGuide';
import { usePalette } from '@/config/theme';
import { keepAppOnDevice } from '@/services/keep-app';
import { dismissOverlays } from '@/store/overlays';
import { useActiveMembership, useSession } from '@/store/session';

import { ADDRESSES, STACK_NAMES } from './addresses';
import { RoleTabs } from './RoleTabs';
import { ROUTES } from './routes';
import { RouteScreen } from './RouteScreen';
import { loadAllScreens } from './screenCode';
import type { RouteName, StackName, StackParams } from './types';

const Stack = createNativeStackNavigator<StackParams>();

const SIGNED_OUT: StackName[] = ['SignIn', 'Register'];
const MEMBER = STACK_NAMES.filter(name => !SIGNED_OUT.includes(name));

export const AppNavigation = () => {
  const signedIn = useSession(state => state.token !== null);
  const membership = useActiveMembership();
  const { action, page, card, ink, line } = usePalette();
  const dark = useColorScheme() === 'dark';
  const colors = {
    ...DefaultTheme.colors,
    primary: action,
    background: page,
    card,
    text: ink,
    border: line,
  };
  const entry: StackName[] = signedIn ? ['JoinOrCreate'] : SIGNED_OUT;

  useEffect(() => dismissOverlays, [signedIn, membership?.id]);

  useEffect(() => {
    if (signedIn && Platform.OS === 'web') void loadAllScreens().then(keepAppOnDevice);
  }, [signedIn]);

  return (
    <NavigationContainer
      linking={ADDRESSES}
      theme={{ ...DefaultTheme, dark, colors }}
      documentTitle={{
        formatter: (_, route) =>
          route && route.name in ROUTES
            ? `${ROUTES[route.name as RouteName].title} · Sprout`
            : 'Sprout',
      }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {/* A change of membership drops every open screen, so none shows the last one's data. */}
        <Stack.Group navigationKey={membership?.id ?? 'none'}>
          {membership && (
            <Stack.Screen name="Tabs">{() => <RoleTabs role={membership.role} />}</Stack.Screen>
          )}
          {(membership ? MEMBER : entry).map(name => (
            <Stack.Screen key={name} name={name}>
              {props => <RouteScreen {...props} role={membership?.role} />}
            </Stack.Screen>
          ))}
        </Stack.Group>
      </Stack.Navigator>
      <JoinLinkGuide />
    </NavigationContainer>
  );
};
