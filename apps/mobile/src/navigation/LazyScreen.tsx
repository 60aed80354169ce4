import { createElement, useEffect, useState } from 'react';
import { View } from 'react-native';

import { loadedScreen, loadScreen } from './screenCode';
import type { RouteName } from './types';

interface LazyScreenProps {
  name: RouteName;
  screenProps: object;
}

/**
 * Renders a screen once its code has arrived. Unlike `React.lazy`, it draws one that was fetched
 * ahead with no fallback in between, and tries a failed fetch again when it is mounted again.
 */
export const LazyScreen = ({ name, screenProps }: LazyScreenProps) => {
  const [outcome, setOutcome] = useState<{ failure?: unknown }>({});
  const screen = loadedScreen(name);

  useEffect(() => {
    if (screen) return;
    loadScreen(name).then(
      () => setOutcome({}),
      (failure: unknown) => setOutcome({ failure })
    );
  }, [name, screen]);

  if (outcome.failure) throw outcome.failure;
  return screen ? createElement(screen, screenProps) : <View className="flex-1 bg-page" />;
};
