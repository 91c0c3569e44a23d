import "@expo/metro-runtime";
import { registerRootComponent } from "expo";

import { Root } from "../components/root/Root";
import { createApiClient } from "../services/api-client";
import type { Services } from "../services/services";
import { getApiOrigin, getBundlerOrigin } from "./app/dev-origins";

const services: Services = {
  apiClient: createApiClient(getApiOrigin()),
  webUrl: getBundlerOrigin(),
};

registerRootComponent(() => <Root services={services} />);
