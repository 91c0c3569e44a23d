import { useState } from "react";
import { RefreshControl, type ViewProps } from "react-native";

import { useColors } from "../../hooks/useColors";

type PullToRefreshProps = ViewProps & { onRefresh: () => Promise<unknown> };

/** A `refreshControl` that spins for a pull only, never for a background refetch. */
export function PullToRefresh({ onRefresh, ...viewProps }: PullToRefreshProps) {
  const colors = useColors();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function startRefresh() {
    setIsRefreshing(true);
    void onRefresh().finally(() => setIsRefreshing(false));
  }

  return (
    <RefreshControl
      // On Android, ScrollView passes itself and its style to this element.
      {...viewProps}
      refreshing={isRefreshing}
      onRefresh={startRefresh}
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.card}
    />
  );
}
