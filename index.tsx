import "@expo/metro-runtime";
import { registerRootComponent } from "expo";

import { Root } from "./components/root/Root";
import { createApiClient } from "./services/api-client";
import { createDevicePushGateway } from "./services/push/device-push-gateway";
import { getServerUrl } from "./services/server-url";
import type { Services } from "./services/services";
import { registerWidgets } from "./widgets/register-widgets";

const serverUrl = getServerUrl();

const services: Services = {
  apiClient: createApiClient(serverUrl),
  webUrl: serverUrl,
  pushGateway: createDevicePushGateway(),
  widgetGateway: registerWidgets(),
};

registerRootComponent(() => <Root services={services} />);
