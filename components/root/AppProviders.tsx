import { QueryClientProvider } from "@tanstack/react-query";
import { useState, type ReactNode } from "react";
import { useColorScheme } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";

import { useAppReady } from "../../hooks/useAppReady";
import { ThemeNameContext } from "../../hooks/useColors";
import { useLanguageSync } from "../../hooks/useLanguageSync";
import { ServicesContext } from "../../hooks/useServices";
import { createQueryClient } from "../../services/query-client";
import type { Services } from "../../services/services";
import { createRequestApi } from "../../stores/request-api";
import { BackgroundTasks } from "./BackgroundTasks";

export function AppProviders({ services, children }: { services: Services; children: ReactNode }) {
  const [queryClient] = useState(createQueryClient);
  const [boundServices] = useState(() => ({
    ...services,
    requestApi: createRequestApi(services.apiClient),
  }));
  const themeName = useColorScheme() === "dark" ? "dark" : "light";
  const isReady = useAppReady();
  useLanguageSync();
  return (
    <ServicesContext value={boundServices}>
      <QueryClientProvider client={queryClient}>
        {isReady && <BackgroundTasks />}
        <ThemeNameContext value={themeName}>
          <GestureHandlerRootView>{isReady && children}</GestureHandlerRootView>
        </ThemeNameContext>
      </QueryClientProvider>
    </ServicesContext>
  );
}
