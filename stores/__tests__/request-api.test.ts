import { createUser } from "../../test/app/fixtures";
import { createInMemoryApi } from "../../test/app/in-memory-api";
import { useConnectionStore } from "../connection-store";
import { createRequestApi } from "../request-api";
import { useSessionStore } from "../session-store";

function storeExpiredSession() {
  useSessionStore.setState({ session: { token: "expired", user: createUser() } });
}

test("an unanswered request marks the app offline", async () => {
  const requestApi = createRequestApi(createInMemoryApi({ isReachable: false }));

  await expect(requestApi("getHealth", {})).rejects.toThrow("unreachable");

  expect(useConnectionStore.getState().isOffline).toBe(true);
});

test("an answered request marks the app online", async () => {
  useConnectionStore.setState({ isOffline: true });

  await createRequestApi(createInMemoryApi())("getHealth", {});

  expect(useConnectionStore.getState().isOffline).toBe(false);
});

test("an expired token ends the session", async () => {
  storeExpiredSession();

  await expect(createRequestApi(createInMemoryApi())("getAccount", {})).rejects.toThrow("sessão");

  expect(useSessionStore.getState().session).toBeNull();
});

test("a word still loads, as a reader, when the token has expired", async () => {
  storeExpiredSession();

  const entry = await createRequestApi(createInMemoryApi())("getWord", { params: { id: "chuva" } });

  expect(entry.lemma).toBe("chuva");
});
