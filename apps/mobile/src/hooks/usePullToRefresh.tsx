import { type ReactElement, useState } from 'react';
import { Platform, RefreshControl, type RefreshControlProps } from 'react-native';

import { usePalette } from '@/config/theme';

/** A scroll view's `refreshControl`. It spins for a pull only, not for a refresh in the background. */
export const usePullToRefresh = (
  refresh?: () => Promise<unknown>
): ReactElement<RefreshControlProps> | undefined => {
  const palette = usePalette();
  const [refreshing, setRefreshing] = useState(false);
  if (!refresh || Platform.OS === 'web') return undefined;

  const pull = () => {
    setRefreshing(true);
    void refresh().finally(() => setRefreshing(false));
  };

  return (
    <RefreshControl
      refreshing={refreshing}
      onRefresh={pull}
      tintColor={palette.muted}
      colors={[palette.action]}
      progressBackgroundColor={palette.card}
    />
  );
};
