import { once } from "node:events";
import { request as createHttpRequest } from "node:http";

import times from "lodash/times";

import {
  DEFINITION_LENGTH,
  EXAMPLE_LENGTH,
  MAX_FAVOURITE_CHANGES_PER_REQUEST,
  WORD_ID_LENGTH,
} from "../../contract/limits";
import { MAX_BODY_BYTES } from "../../server/app";
import type { AppSettings } from "../../server/context";
import { DEFAULT_REQUESTS_PER_MINUTE } from "../../server/settings";
import { submitDefinition } from "../server/community-actions";
import { createSecondInstance } from "../server/second-instance";
import { createTestServer, TEST_SETTINGS, type TestServer } from "../server/test-server";
import { LOOPBACK_HOST } from "./support/ports";

let server: TestServer;
beforeAll(async () => {
  server = await createTestServer();
});
afterAll(() => server.close());

describe("size limits", () => {
  test("an oversized body gets payload_too_large", async () => {
    const body = { email: "a".repeat(MAX_BODY_BYTES) };

    expect(await server.request("POST", "/auth/link", { body })).toMatchObject({
      status: 413,
      body: { code: "payload_too_large" },
    });
  });

  test("an oversized body is refused before it is uploaded", async () => {
    const origin = await server.app.listen({ host: LOOPBACK_HOST, port: 0 });
    const request = createHttpRequest(`${origin}/api/auth/link`, {
      method: "POST",
      headers: { "content-type": "application/json", "content-length": MAX_BODY_BYTES + 1 },
    });

    request.flushHeaders();
    const [response] = await once(request, "response");
    request.destroy();

    expect(response.statusCode).toBe(413);
  });

  test("the longest definition is accepted, even in decomposed Unicode", async () => {
    const response = await submitDefinition(server, await server.createUser(), {
      text: "ã".repeat(DEFINITION_LENGTH.max).normalize("NFD"),
      example: "ã".repeat(EXAMPLE_LENGTH.max).normalize("NFD"),
    });

    expect(response.status).toBe(201);
  });

  test("the largest batch of favourite changes fits in a body", async () => {
    const changes = times(MAX_FAVOURITE_CHANGES_PER_REQUEST, () => ({
      wordId: "provérbio".padEnd(WORD_ID_LENGTH.max, "provérbio"),
      changedAt: server.clock.now().toISOString(),
      isFavourite: false,
    }));

    const response = await server.request("PATCH", "/favourites", {
      user: await server.createUser(),
      body: { changes },
    });

    expect(response.status).toBe(200);
  });

  test.each([
    ["/words/suggest?q=", 60],
    ["/reverse?q=", 200],
    ["/words/", 200],
  ])("%s refuses more than %i characters and names the limit", async (pathPrefix, maxLength) => {
    const response = await server.request("GET", pathPrefix + "a".repeat(maxLength + 1));

    expect(response).toMatchObject({
      status: 400,
      body: { message: expect.stringContaining(`máximo: ${maxLength}`) },
    });
  });
});

describe("the rate limit", () => {
  const CLIENT_IP = "203.0.113.1";
  const OTHER_CLIENT_IP = "203.0.113.2";
  const PROXY_IP = "192.0.2.1";

  let instance: TestServer;
  afterEach(() => instance.close());

  async function startInstance(settings: Partial<AppSettings> = {}) {
    instance = await createSecondInstance(server, {
      settings: { ...TEST_SETTINGS, requestsPerMinute: 1, ...settings },
    });
  }

  function injectRequest(remoteAddress: string, forwardedFor = "") {
    return instance.app.inject({
      url: "/api/words/suggest?q=casa",
      remoteAddress,
      headers: { "x-forwarded-for": forwardedFor },
    });
  }

  test("a request past the limit gets rate_limited and Retry-After", async () => {
    await startInstance();
    await injectRequest(CLIENT_IP);

    const response = await injectRequest(CLIENT_IP);

    expect(response.json().code).toBe("rate_limited");
    expect(Number(response.headers["retry-after"])).toBeGreaterThan(0);
  });

  test("another address has its own limit", async () => {
    await startInstance();
    await injectRequest(CLIENT_IP);

    expect((await injectRequest(OTHER_CLIENT_IP)).statusCode).toBe(200);
  });

  test("an IPv6 /64 network shares one limit", async () => {
    await startInstance();
    await injectRequest("2001:db8::1");

    expect((await injectRequest("2001:db8::2")).statusCode).toBe(429);
  });

  test.each([[[]], [[PROXY_IP]]])(
    "a direct client's forged X-Forwarded-For is ignored with trusted proxies %j",
    async (trustedProxies) => {
      await startInstance({ trustedProxies });
      await injectRequest(CLIENT_IP);

      expect((await injectRequest(CLIENT_IP, OTHER_CLIENT_IP)).statusCode).toBe(429);
    },
  );

  test("clients behind a trusted proxy have separate limits", async () => {
    await startInstance({ trustedProxies: [PROXY_IP] });
    await injectRequest(PROXY_IP, CLIENT_IP);

    expect((await injectRequest(PROXY_IP, OTHER_CLIENT_IP)).statusCode).toBe(200);
  });

  test("a forged address that a trusted proxy passes on is ignored", async () => {
    await startInstance({ trustedProxies: [PROXY_IP] });
    await injectRequest(PROXY_IP, CLIENT_IP);

    const response = await injectRequest(PROXY_IP, `${OTHER_CLIENT_IP}, ${CLIENT_IP}`);

    expect(response.statusCode).toBe(429);
  });

  test("by default, 40 students behind one address can each send 100 requests a minute", async () => {
    await startInstance({ requestsPerMinute: DEFAULT_REQUESTS_PER_MINUTE });
    const statuses = new Set<number>();

    for (let requestIndex = 0; requestIndex < 40 * 100; requestIndex += 1) {
      statuses.add((await injectRequest(CLIENT_IP)).statusCode);
    }

    expect(statuses).toEqual(new Set([200]));
  });
});
