import { addDays } from "date-fns/addDays";
import { addSeconds } from "date-fns/addSeconds";
import countBy from "lodash/countBy";
import times from "lodash/times";

import { captureStdout } from "../../../test/server/capture-stdout";
import { createSecondInstance } from "../../../test/server/second-instance";
import {
  generateEmail,
  requestCode,
  requestLink,
  signIn,
  verifyCode,
} from "../../../test/server/sign-in-actions";
import { createTestServer, TEST_SETTINGS, type TestServer } from "../../../test/server/test-server";

let server: TestServer;
beforeAll(async () => {
  server = await createTestServer();
});
afterAll(() => server.close());

const INVALID_CODE = { status: 401, body: { code: "invalid_code" } };
const SESSION_EXPIRED = { status: 401, body: { code: "session_expired" } };

describe("signing in", () => {
  test("creates a member with a neutral name", async () => {
    expect(await signIn(server)).toMatchObject({
      role: "member",
      displayName: expect.stringMatching(/^Membro \d{4}$/),
      hasDefaultName: true,
    });
  });

  test("returns the same account the second time", async () => {
    const { id, email } = await signIn(server);

    expect((await signIn(server, email)).id).toBe(id);
  });

  test("accepts an address in any case and a code with spaces", async () => {
    const email = generateEmail();
    const code = await requestCode(server, email);

    const response = await verifyCode(
      server,
      ` ${email.toUpperCase()} `,
      `${code.slice(0, 3)} ${code.slice(3)}\n`,
    );

    expect(response.body.user.email).toBe(email);
  });

  test("answers known and unknown addresses alike", async () => {
    const { email } = await signIn(server);

    expect(await requestLink(server, email)).toEqual(await requestLink(server, generateEmail()));
  });

  test.each([
    "ana",
    "a@verbete.example, b@verbete.example",
    "a@verbete.example\r\nBcc: b@verbete.example",
  ])("refuses the address %j", async (email) => {
    expect((await requestLink(server, email)).status).toBe(400);
  });

  test("logs neither the address, the code nor the token", async () => {
    const secretPatterns: string[] = [];

    const log = await captureStdout(async () => {
      const instance = await createSecondInstance(server, { logLevel: "trace" });
      const email = generateEmail();
      const code = await requestCode(instance, email);
      const { token, user } = (await verifyCode(instance, email, code)).body;
      await instance.request("DELETE", "/auth/session", { user: { id: user.id, token } });
      await instance.close();
      secretPatterns.push(email, `\\b${code}\\b`, token);
    });

    expect(log).toContain("/api/auth/session");
    expect(log).not.toMatch(new RegExp(secretPatterns.join("|")));
  });
});

describe("a code", () => {
  test("works once, even in concurrent requests", async () => {
    const email = generateEmail();
    const code = await requestCode(server, email);

    const responses = await Promise.all(times(4, () => verifyCode(server, email, code)));

    expect(countBy(responses, "status")).toEqual({ 200: 1, 401: 3 });
  });

  test.each([
    [599, 200],
    [600, 401],
  ])("after %i seconds gets status %i", async (elapsedSeconds, expectedStatus) => {
    const email = generateEmail();
    const code = await requestCode(server, email);
    server.clock.set(addSeconds(server.clock.now(), elapsedSeconds));

    expect((await verifyCode(server, email, code)).status).toBe(expectedStatus);
  });

  test("does not work for another address", async () => {
    const code = await requestCode(server, generateEmail());

    expect(await verifyCode(server, generateEmail(), code)).toMatchObject(INVALID_CODE);
  });

  test("stays valid after a resend", async () => {
    const email = generateEmail();
    const code = await requestCode(server, email);
    await requestLink(server, email);

    expect((await verifyCode(server, email, code)).status).toBe(200);
  });

  test("is revoked when another code of the address is used", async () => {
    const email = generateEmail();
    const unusedCode = await requestCode(server, email);
    await signIn(server, email);

    expect(await verifyCode(server, email, unusedCode)).toMatchObject(INVALID_CODE);
  });

  test("cannot be verified from the database without the secret", async () => {
    const email = generateEmail();
    const code = await requestCode(server, email);
    const instance = await createSecondInstance(server, {
      settings: { ...TEST_SETTINGS, secret: "other" },
    });

    const response = await verifyCode(instance, email, code);
    await instance.close();

    expect(response).toMatchObject(INVALID_CODE);
  });
});

describe("a session", () => {
  test("is stored as the hash of its token", async () => {
    const { id, token } = await signIn(server);

    const { rows } = await server.pool.query(
      "select user_id from sessions where token_hash = sha256($1)",
      [token],
    );

    expect(rows).toEqual([{ user_id: id }]);
  });

  test("expires after 90 days", async () => {
    const user = await signIn(server);
    server.clock.set(addDays(server.clock.now(), 90));

    expect(await server.request("GET", "/account", { user })).toMatchObject(SESSION_EXPIRED);
  });

  test("is revoked at sign-out, on that device only", async () => {
    const phoneUser = await signIn(server);
    const tabletUser = await signIn(server, phoneUser.email);

    await server.request("DELETE", "/auth/session", { user: phoneUser });

    expect(await server.request("GET", "/account", { user: phoneUser })).toMatchObject(
      SESSION_EXPIRED,
    );
    expect((await server.request("GET", "/account", { user: tabletUser })).status).toBe(200);
  });
});
