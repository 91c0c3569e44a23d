import type { ApiClient } from "./api-client";

/** The dependencies that an entry point passes to the root component. */
export type Services = {
  apiClient: ApiClient;
  /** Origin of the web app, used in shared links. */
  webUrl: string;
};
