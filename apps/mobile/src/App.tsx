import { StatusBar } from 'expo-status-bar';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { Overlays } from '@/components/ui/Overlays';
import { useAppFonts } from '@/hooks/useAppFonts';
import { AppNavigation } from '@/navigation/AppNavigation';

export const App = () => {
  if (!useAppFonts()) return null;

  return (
    <SafeAreaProvider>
      <StatusBar style="auto" />
      <AppNavigation signedIn={false} />
      <Overlays />
    </SafeAreaProvider>
  );
};
