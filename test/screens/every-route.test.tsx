import { screen } from "expo-router/testing-library";
import { readdirSync } from "node:fs";
import path from "node:path";

import { createUser } from "../app/fixtures";
import { createInMemoryApi } from "../app/in-memory-api";
import { settleApp } from "../app/interactions";
import { layOutLists } from "../app/list-layout";
import { renderApp } from "../app/render-app";

const CONSOLE_METHODS = ["log", "info", "debug", "warn", "error"] as const;
const ROLES = ["reader", "moderator"] as const;

type RouteCase = { file: string; url: string; text: string; moderatorText?: string };

const WORD_TAB_TEXTS = {
  definitions: "Adicionar definição",
  related: "Ainda sem palavras relacionadas",
  synonyms: "Sem sinônimos por aqui",
  antonyms: "Sem antônimos por aqui",
  rhymes: "Sem rimas por aqui",
  inflection: "cantamos",
};

const ROUTE_CASES: RouteCase[] = [
  { file: "(tabs)/index", url: "/", text: "Recém-chegadas" },
  { file: "(tabs)/search", url: "/search", text: "Escreva como souber" },
  { file: "(tabs)/favourites", url: "/favourites", text: "Nenhuma favorita ainda" },
  { file: "(tabs)/settings", url: "/settings", text: "Entrar", moderatorText: "Moderação" },
  { file: "+not-found", url: "/unknown", text: "Página não encontrada" },
  { file: "about/privacy", url: "/about/privacy", text: "No seu aparelho" },
  { file: "about/rules", url: "/about/rules", text: "Defina o que se usa" },
  { file: "about/sources", url: "/about/sources", text: "Nossos verbetes" },
  {
    file: "contributions",
    url: "/contributions",
    text: "Entre na sua conta",
    moderatorText: "Nenhuma definição ainda",
  },
  { file: "definition", url: "/definition?wordId=cantar", text: "Nova definição" },
  { file: "latest", url: "/latest", text: "Água que cai das nuvens." },
  {
    file: "moderation",
    url: "/moderation",
    text: "Entre na sua conta",
    moderatorText: "Tudo em dia",
  },
  { file: "sign-in", url: "/sign-in", text: "Enviar código", moderatorText: "Você entrou como" },
  { file: "widgets", url: "/widgets", text: "Como adicionar" },
  { file: "word/[id]", url: "/word/inexistente", text: "Ainda sem verbete" },
  ...Object.entries(WORD_TAB_TEXTS).map(([tab, text]) => ({
    file: "word/[id]",
    url: `/word/cantar?tab=${tab}`,
    text,
  })),
];

function listRouteFiles(): string[] {
  return readdirSync("app", { recursive: true, encoding: "utf8" })
    .filter((file) => file.endsWith(".tsx") && path.basename(file) !== "_layout.tsx")
    .map((file) => file.replaceAll(path.sep, "/").replace(".tsx", ""));
}

const consoleSpies = CONSOLE_METHODS.map((method) => jest.spyOn(console, method));

afterEach(() => consoleSpies.forEach((spy) => spy.mockClear()));

test("the table lists every route file", () => {
  expect(new Set(ROUTE_CASES.map(({ file }) => file))).toEqual(new Set(listRouteFiles()));
});

describe.each(ROLES)("as a %s", (role) => {
  const isModerator = role === "moderator";

  test.each(ROUTE_CASES)(
    "$url renders with no console output",
    async ({ url, text, moderatorText = text }) => {
      const api = createInMemoryApi({ user: createUser({ role: "moderator" }) });

      await renderApp(url, { api, isSignedIn: isModerator });
      await settleApp();
      await layOutLists();

      expect(
        screen.getAllByText(isModerator ? moderatorText : text, { exact: false })[0],
      ).toBeOnTheScreen();
      expect(consoleSpies.flatMap((spy) => spy.mock.calls)).toEqual([]);
    },
  );
});
