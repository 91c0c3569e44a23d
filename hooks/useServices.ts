import { createContext, useContext } from "react";

import type { Services } from "../services/services";
import type { RequestApi } from "../stores/request-api";

type BoundServices = Omit<Services, "apiClient"> & { requestApi: RequestApi };

export const ServicesContext = createContext<BoundServices | null>(null);

export function useServices(): BoundServices {
  const services = useContext(ServicesContext);
  if (!services) {
    throw new Error("useServices was called outside AppProviders");
  }
  return services;
}
