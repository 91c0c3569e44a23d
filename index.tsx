import "@expo/metro-runtime";
import { registerRootComponent } from "expo";

import { Root } from "./components/root/Root";
import { createApiClient } from "./services/api-client";
import { getServerUrl } from "./services/server-url";
import type { Services } from "./services/services";

const serverUrl = getServerUrl();

const services: Services = {
  apiClient: createApiClient(serverUrl),
  webUrl: serverUrl,
};

registerRootComponent(() => <Root services={services} />);
