import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { useColors } from '../../theme/ThemeProvider';

/** Returns a scroll view's `refreshControl`, which spins until `refetch` settles. */
export function usePullToRefresh(refetch: () => unknown) {
  const colors = useColors();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshContent() {
    setIsRefreshing(true);
    await refetch();
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refreshContent}
      tintColor={colors.tertiary}
      colors={[colors.brand]}
      progressBackgroundColor={colors.surface}
    />
  );
}
