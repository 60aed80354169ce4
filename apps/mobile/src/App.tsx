import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { Overlays } from '@/components/ui/Overlays';
import { useAppFonts } from '@/hooks/useAppFonts';
import { useAppServices } from '@/hooks/useAppServices';
import { AppNavigation } from '@/navigation/AppNavigation';
import { ignoreStrayClicks } from '@/services/stray-clicks';

export const App = () => {
  const fontsReady = useAppFonts();
  const servicesReady = useAppServices();
  useEffect(ignoreStrayClicks, []);
  if (!fontsReady || !servicesReady) return null;

  return (
    <SafeAreaProvider>
      <StatusBar style="auto" />
      <AppNavigation />
      <Overlays />
    </SafeAreaProvider>
  );
};
