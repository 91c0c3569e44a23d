import { subHours } from "date-fns/subHours";
import { screen } from "expo-router/testing-library";

import type { ModerationItem } from "../../contract/moderation";
import { ApiError } from "../../server/http/api-error";
import { createDefinition, createUser } from "../app/fixtures";
import { createInMemoryApi } from "../app/in-memory-api";
import { fillField, listRequestInputs, pressControl } from "../app/interactions";
import { renderApp } from "../app/render-app";

const DEFINITION_TEXT = "Aguentar uma situação difícil.";

/** Opens the screen with one item in `queue`, which leaves the queue once it is decided. */
async function openModeration(fields: Partial<ModerationItem> = {}, queue = "pending") {
  const definition = createDefinition({
    wordId: "tancar",
    text: DEFINITION_TEXT,
    status: "pending",
  });
  const api = createInMemoryApi({
    user: createUser({ role: "moderator" }),
    contributions: [definition],
  });
  const { getModerationQueue } = api.handlers;
  api.handlers.getModerationQueue = async ({ querystring }) => {
    const page = await getModerationQueue({ querystring: { queue: "pending" } });
    const items = querystring.queue === queue ? page.items : [];
    return { ...page, items: items.map((item) => ({ ...item, ...fields })) };
  };
  await renderApp("/moderation", { api, isSignedIn: true });
  return { api, definition };
}

test.each([
  ["Publicar", "published"],
  ["Rejeitar", "rejected"],
  ["Ocultar", "hidden"],
])("%s sets the status to %s and removes the item", async (label, expectedStatus) => {
  const { definition } = await openModeration();

  await pressControl(label);

  expect(definition.status).toBe(expectedStatus);
  expect(screen.getByText("Tudo em dia")).toBeOnTheScreen();
  expect(screen.getByRole("radio", { name: "Pendentes · 0" })).toBeOnTheScreen();
});

test("a decision carries the revision that the moderator read", async () => {
  const { api } = await openModeration({ revision: 3 });

  await pressControl("Publicar");

  expect(listRequestInputs(api, "moderateDefinition")[0].body).toEqual({ revision: 3 });
});

test("a stale decision shows the refusal and the edited text", async () => {
  const { api, definition } = await openModeration();
  definition.text = "Texto editado pelo autor.";
  api.handlers.moderateDefinition = () => Promise.reject(new ApiError("stale_decision"));

  await pressControl("Publicar");

  expect(screen.getByText(/foi editada ou já foi avaliada/)).toBeOnTheScreen();
  expect(screen.getByText("Texto editado pelo autor.")).toBeOnTheScreen();
});

test("offers no other action while a decision is in flight", async () => {
  const { api } = await openModeration();
  api.handlers.moderateDefinition = () => new Promise(() => {});

  await pressControl("Publicar");

  expect(screen.getByRole("button", { name: "Publicar" })).toBeBusy();
  expect(screen.queryByRole("button", { name: "Rejeitar" })).toBeNull();
});

test("shows the item's age and its author's record", async () => {
  await openModeration({
    queuedAt: subHours(new Date(), 2).toISOString(),
    authorRecord: { publishedCount: 12, rejectedCount: 1 },
  });

  expect(screen.getByText("há 2 h · autor com 12 publicadas, 1 rejeitada")).toBeOnTheScreen();
});

test("the flagged queue shows the reasons", async () => {
  await openModeration({ flagReasons: [{ reason: "spam", count: 3 }] }, "flagged");

  await pressControl(/Denunciadas/, "radio");

  expect(screen.getByText("É spam · 3")).toBeOnTheScreen();
});

test("expands the word's other definitions", async () => {
  await openModeration({ otherDefinitions: ["Tapar um vazamento."] });

  await pressControl("Outras definições · 1");

  expect(screen.getByText("1. Tapar um vazamento.")).toBeOnTheScreen();
});

describe("spelling correction", () => {
  async function correctSpelling(spelling: string) {
    await pressControl("Corrigir a grafia");
    await fillField("Grafia correta", spelling);
    await pressControl("Usar esta grafia");
  }

  test("is sent with the publication", async () => {
    const { api } = await openModeration({ isNewWord: true });

    await correctSpelling(" tankar ");
    await pressControl("Publicar");

    expect(listRequestInputs(api, "moderateDefinition")[0].body.lemma).toBe("tankar");
  });

  test("refuses an empty spelling", async () => {
    await openModeration({ isNewWord: true });

    await correctSpelling(" ");

    expect(screen.getByRole("alert", { name: /de 1 a 60 caracteres/ })).toBeOnTheScreen();
  });

  test("is not offered for an existing word", async () => {
    await openModeration({ isNewWord: false });

    expect(screen.queryByRole("button", { name: "Corrigir a grafia" })).toBeNull();
  });
});

test("a member sees no queue", async () => {
  const { api } = await renderApp("/moderation", { isSignedIn: true });

  expect(screen.getByText(/só para quem modera/)).toBeOnTheScreen();
  expect(listRequestInputs(api, "getModerationQueue")).toEqual([]);
});
