import "@expo/metro-runtime";
import { registerRootComponent } from "expo";

import { Root } from "../components/root/Root";
import { createApiClient } from "../services/api-client";
import type { Services } from "../services/services";
import { getApiOrigin, getBundlerOrigin } from "./app/dev-origins";
import { createLocalPushGateway } from "./app/local-push-gateway";
import { notifier } from "./app/notifier";

const services: Services = {
  apiClient: createApiClient(getApiOrigin()),
  webUrl: getBundlerOrigin(),
  pushGateway: createLocalPushGateway(notifier),
  widgetGateway: null,
};

registerRootComponent(() => <Root services={services} />);
