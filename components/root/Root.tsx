import { ExpoRoot } from "expo-router";
import { hide, preventAutoHideAsync } from "expo-splash-screen";
import { useEffect } from "react";

import type { Services } from "../../services/services";
import { AppProviders } from "./AppProviders";
import "./browser.css";

const routeContext = require.context("../../app");

void preventAutoHideAsync();

function Routes() {
  useEffect(() => hide(), []);
  return <ExpoRoot context={routeContext} />;
}

export function Root({ services }: { services: Services }) {
  return (
    <AppProviders services={services}>
      <Routes />
    </AppProviders>
  );
}
