import { createApiClient } from "../api-client";

const client = createApiClient("https://verbete.example");
const READER = { token: null, language: "en" } as const;
const fetchMock = jest.fn();

function mockResponse(status: number, bodyText: string) {
  fetchMock.mockResolvedValue({ status, json: async () => JSON.parse(bodyText) });
}

beforeEach(() => {
  fetchMock.mockReset();
  global.fetch = fetchMock;
});
afterEach(() => jest.useRealTimers());

test("encodes path parameters and omits undefined query parameters", async () => {
  mockResponse(200, "{}");

  await client.request(
    "getRhymes",
    { params: { id: "e/ou" }, querystring: { vowel: "open", syllableCount: undefined } },
    READER,
  );

  expect(fetchMock.mock.calls[0][0]).toBe(
    "https://verbete.example/api/words/e%2Fou/rhymes?vowel=open",
  );
});

test("rejects with the server's message", async () => {
  mockResponse(429, '{"code":"rate_limited","message":"Wait a minute."}');

  await expect(client.request("getPicks", {}, READER)).rejects.toMatchObject({
    status: 429,
    message: "Wait a minute.",
  });
});

test("treats a body that is not JSON as unreachable", async () => {
  mockResponse(200, "<html>Wi-Fi login</html>");

  await expect(client.request("getPicks", {}, READER)).rejects.toMatchObject({
    reason: "unreachable",
  });
});

test("times out after 15 seconds", async () => {
  jest.useFakeTimers();
  fetchMock.mockImplementation(
    (_url, { signal }) =>
      new Promise((_resolve, reject) => signal.addEventListener("abort", reject)),
  );

  const result = client.request("getPicks", {}, READER).catch((error) => error);
  jest.advanceTimersByTime(15_000);

  expect(await result).toMatchObject({ reason: "timeout" });
});
