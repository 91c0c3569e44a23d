import swagger from "@fastify/swagger";
import { jsonSchemaTransform } from "fastify-type-provider-zod";

import type { Access } from "../../contract/routes";
import { version } from "../../package.json";
import type { Api } from "../context";

// In OpenAPI, an empty requirement among the alternatives makes the token optional.
const SECURITY_BY_ACCESS: Record<Access, Record<string, string[]>[]> = {
  public: [],
  optional: [{}, { bearerAuth: [] }],
  member: [{ bearerAuth: [] }],
  moderator: [{ bearerAuth: ["moderator"] }],
};

/** Serves /openapi.json, which describes the routes that are registered after this call. */
export async function registerOpenApi(api: Api): Promise<void> {
  await api.register(swagger, {
    openapi: {
      openapi: "3.1.0",
      info: { title: "Verbete API", version },
      components: { securitySchemes: { bearerAuth: { type: "http", scheme: "bearer" } } },
    },
    transform: (input) => {
      const { schema, url } = jsonSchemaTransform(input);
      const security = SECURITY_BY_ACCESS[input.route.config?.access ?? "member"];
      return { url, schema: { ...schema, security } };
    },
  });
  api.get("/openapi.json", { config: { access: "public" }, schema: { hide: true } }, () =>
    api.swagger(),
  );
}
