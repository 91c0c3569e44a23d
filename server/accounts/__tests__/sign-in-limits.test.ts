import { addHours } from "date-fns/addHours";
import countBy from "lodash/countBy";
import times from "lodash/times";

import { createSecondInstance } from "../../../test/server/second-instance";
import {
  generateEmail,
  requestCode,
  requestLink,
  verifyCode,
} from "../../../test/server/sign-in-actions";
import { createTestServer, type TestServer } from "../../../test/server/test-server";

let server: TestServer;
let secondInstance: TestServer;
beforeAll(async () => {
  server = await createTestServer({ trustedProxies: ["127.0.0.1"] });
  secondInstance = await createSecondInstance(server);
});
afterAll(async () => {
  await secondInstance.close();
  await server.close();
});

let email: string;
beforeEach(() => {
  email = generateEmail();
  advanceOneHour();
});

function advanceOneHour() {
  server.clock.set(addHours(server.clock.now(), 1));
}

/** Sends concurrent requests that alternate between both instances. Counts responses by status. */
async function sendConcurrently(
  requestCount: number,
  sendRequest: (instance: TestServer) => Promise<{ status: number }>,
) {
  const requests = times(requestCount, (index) => sendRequest(index % 2 ? server : secondInstance));
  return countBy(await Promise.all(requests), "status");
}

function sendWrongCodes(attemptCount: number, validCode: string) {
  const wrongCode = validCode === "000000" ? "000001" : "000000";
  return sendConcurrently(attemptCount, (instance) => verifyCode(instance, email, wrongCode));
}

function requestLinkFrom(ip: string) {
  return requestLink(server, email, { "x-forwarded-for": ip });
}

describe("attempts", () => {
  test.each([
    [4, 200],
    [5, 401],
  ])(
    "after %i wrong attempts the right code gets status %i",
    async (attemptCount, expectedStatus) => {
      const code = await requestCode(server, email);
      await sendWrongCodes(attemptCount, code);

      expect((await verifyCode(server, email, code)).status).toBe(expectedStatus);
    },
  );

  test("a new code works after the previous one reached its attempt limit", async () => {
    await sendWrongCodes(5, await requestCode(server, email));

    expect((await verifyCode(server, email, await requestCode(server, email))).status).toBe(200);
  });

  test("an address gets ten attempts an hour", async () => {
    const code = await requestCode(server, email);

    expect(await sendWrongCodes(30, code)).toEqual({ 401: 10, 429: 20 });
  });

  test("a resend does not reset the attempts of the address", async () => {
    await sendWrongCodes(10, await requestCode(server, email));

    const response = await verifyCode(server, email, await requestCode(server, email));

    expect(response).toMatchObject({ status: 429, body: { code: "too_many_attempts" } });
  });

  test("the address can sign in again an hour later", async () => {
    await sendWrongCodes(10, await requestCode(server, email));
    advanceOneHour();

    expect((await verifyCode(server, email, await requestCode(server, email))).status).toBe(200);
  });

  test("a successful sign-in is not counted", async () => {
    const code = await requestCode(server, email);
    await verifyCode(server, email, code);

    expect(await sendWrongCodes(10, code)).toEqual({ 401: 10 });
  });
});

describe("sending", () => {
  test("one IP address can send five mails an hour to an address", async () => {
    const statusCounts = await sendConcurrently(12, (instance) => requestLink(instance, email));

    expect(statusCounts).toEqual({ 200: 5, 429: 7 });
    expect(server.sentMails.filter((mail) => mail.to === email)).toHaveLength(5);
  });

  test("requests from one IP address do not exhaust the quota of another", async () => {
    await sendConcurrently(20, (instance) => requestLink(instance, email));

    expect((await requestLinkFrom("192.0.2.1")).status).toBe(200);
  });

  test("an address receives ten mails an hour from all IP addresses together", async () => {
    const responses = await Promise.all(times(12, (index) => requestLinkFrom(`192.0.2.${index}`)));

    expect(countBy(responses, "status")).toEqual({ 200: 10, 429: 2 });
  });

  test("an IPv6 /64 network counts as one IP address", async () => {
    const responses = await Promise.all(times(6, (index) => requestLinkFrom(`2001:db8::${index}`)));

    expect(countBy(responses, "status")).toEqual({ 200: 5, 429: 1 });
  });

  test("one IP address can send 300 mails an hour", async () => {
    const statusCounts = await sendConcurrently(302, (instance) =>
      requestLink(instance, generateEmail()),
    );

    expect(statusCounts).toEqual({ 200: 300, 429: 2 });
  });

  test("40 members behind one IP address sign in at once, each after a resend", async () => {
    const statusCounts = await sendConcurrently(40, async (instance) => {
      const memberEmail = generateEmail();
      await requestLink(instance, memberEmail);
      return verifyCode(server, memberEmail, await requestCode(instance, memberEmail));
    });

    expect(statusCounts).toEqual({ 200: 40 });
  });
});
