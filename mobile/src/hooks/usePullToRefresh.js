import { useState } from 'react';
import { Platform, RefreshControl } from 'react-native';
import { colors } from '../constants/theme';

/** A scroll view's `refreshControl`, spinning until `refresh` settles. A browser has no such gesture. */
export function usePullToRefresh(refresh) {
  const [refreshing, setRefreshing] = useState(false);
  if (!refresh || Platform.OS === 'web') return undefined;

  async function pull() {
    setRefreshing(true);
    await Promise.allSettled([refresh()]);
    setRefreshing(false);
  }

  return (
    <RefreshControl
      refreshing={refreshing}
      onRefresh={pull}
      colors={[colors.primary]}
      tintColor={colors.primary}
    />
  );
}
