import { fireEvent, screen } from "expo-router/testing-library";

import type { Definition } from "../../contract/definitions";
import { REORDER_DELAY_MS } from "../../hooks/useDeferredRanking";
import { ApiError } from "../../server/http/api-error";
import { createDefinition, createEntry, createUser } from "../app/fixtures";
import type { InMemoryApi } from "../app/in-memory-api";
import { listRequestInputs, pressControl, settleApp } from "../app/interactions";
import { delayResponses } from "../app/latency";
import { advanceTime } from "../app/render-app";
import { completeSignIn } from "../app/sign-in";
import { renderWord } from "../app/word-screen";

const VOTE_UP = "Votar a favor";
const VOTE_DOWN = "Votar contra";
const LATENCY_MS = 5000;

async function renderDefinitions(fieldsList: Partial<Definition>[], { isSignedIn = true } = {}) {
  const definitions = fieldsList.map((fields, index) =>
    createDefinition({ wordId: "treta", text: `Sentido ${index + 1}.`, ...fields }),
  );
  const api = await renderWord(createEntry("treta", "Briga.", { definitions }), { isSignedIn });
  return { api, definition: definitions[0]! };
}

function countVoteRequests(api: InMemoryApi) {
  return api.requests.filter(({ name }) => name === "putVote" || name === "deleteVote").length;
}

function expectScore(score: number) {
  expect(screen.getByTestId("score")).toHaveTextContent(String(score));
}

function expectFirstDefinition(text: string) {
  expect(screen.getAllByText(/^Sentido \d/)[0]).toHaveTextContent(text);
}

async function pressVote(label: string, cardIndex: number) {
  fireEvent.press(screen.getAllByRole("button", { name: label })[cardIndex]!);
  await settleApp();
}

test("a vote shows before the server answers", async () => {
  const { api } = await renderDefinitions([{ score: 3 }]);
  delayResponses(api, "putVote", () => LATENCY_MS);

  await pressControl(VOTE_UP);

  expectScore(4);
  expect(screen.getByRole("button", { name: VOTE_UP })).toBeSelected();
});

test.each([
  ["the same button removes the vote", VOTE_UP, { score: 3, myVote: null }],
  ["the other button switches the vote", VOTE_DOWN, { score: 2, myVote: -1 }],
])("%s", async (_, label, expected) => {
  const { definition } = await renderDefinitions([{ score: 4, myVote: 1 }]);

  await pressControl(label);

  expectScore(expected.score);
  expect(definition).toMatchObject(expected);
});

describe("twenty presses on a slow network", () => {
  async function pressTwentyTimes() {
    const { api, definition } = await renderDefinitions([{ score: 3 }]);
    delayResponses(api, "putVote", () => LATENCY_MS);
    for (const label of [...Array(19).fill(VOTE_UP), VOTE_DOWN]) {
      await pressControl(label);
    }
    return { api, definition };
  }

  test("keep one request in flight", async () => {
    const { api } = await pressTwentyTimes();

    expect(countVoteRequests(api)).toBe(1);
  });

  test("end on the last vote after one more request", async () => {
    const { api, definition } = await pressTwentyTimes();

    await advanceTime(3 * LATENCY_MS);

    expectScore(2);
    expect(definition.myVote).toBe(-1);
    expect(countVoteRequests(api)).toBe(2);
  });
});

test("the score settles on the server's value", async () => {
  const { definition } = await renderDefinitions([{ score: 3 }]);
  definition.score = 10;

  await pressControl(VOTE_UP);

  expectScore(11);
});

test("a refused vote rolls back with a toast", async () => {
  const { api } = await renderDefinitions([{ score: 3 }]);
  jest.spyOn(api.handlers, "putVote").mockRejectedValue(new ApiError("not_published"));

  await pressControl(VOTE_UP);

  expectScore(3);
  expect(screen.getByText("Esta definição não está publicada.")).toBeOnTheScreen();
});

test("on the member's own definition the buttons are disabled and say why", async () => {
  await renderDefinitions([{ source: "member", authorId: createUser().id }]);

  expect(screen.getByRole("button", { name: VOTE_UP })).toBeDisabled();
  expect(screen.getByRole("button", { name: VOTE_DOWN })).toBeDisabled();
  expect(screen.getByText("Você não pode votar na sua própria definição.")).toBeOnTheScreen();
});

test("a reader's vote is submitted after sign-in", async () => {
  const { definition } = await renderDefinitions([{ score: 3 }], { isSignedIn: false });

  await pressControl(VOTE_UP);
  await completeSignIn();

  expectScore(4);
  expect(definition.myVote).toBe(1);
});

test("an entry response that predates the vote does not undo it", async () => {
  const { api } = await renderDefinitions([{ score: 3 }], { isSignedIn: false });
  delayResponses(api, "getWord", () => LATENCY_MS);

  await pressControl(VOTE_UP);
  await completeSignIn();
  await advanceTime(2 * LATENCY_MS);

  expectScore(4);
});

describe("when a vote changes the ranking", () => {
  test("the cards reorder only after a pause", async () => {
    await renderDefinitions([{}, {}]);

    await pressVote(VOTE_UP, 1);
    expectFirstDefinition("Sentido 1.");
    await advanceTime(REORDER_DELAY_MS);

    expectFirstDefinition("Sentido 2.");
  });

  test("another vote restarts the pause", async () => {
    await renderDefinitions([{}, {}]);
    await pressVote(VOTE_UP, 1);
    await advanceTime(REORDER_DELAY_MS / 2);

    await pressVote(VOTE_DOWN, 0);
    await advanceTime(REORDER_DELAY_MS / 2);

    expectFirstDefinition("Sentido 1.");
  });
});

test("a clear leader has a badge", async () => {
  await renderDefinitions([{ score: 5 }, { score: 1 }]);

  expect(screen.getByText("Mais votada")).toBeOnTheScreen();
});

describe("flagging", () => {
  async function flagFirstDefinition() {
    fireEvent.press(screen.getAllByRole("button", { name: "Denunciar definição" })[0]!);
    await pressControl("É spam", "radio");
    await pressControl("Enviar denúncia");
  }

  test("sends the selected reason", async () => {
    const { api, definition } = await renderDefinitions([{}]);

    await flagFirstDefinition();

    expect(listRequestInputs(api, "createFlag")).toEqual([
      { body: { definitionId: definition.id, reason: "spam" } },
    ]);
  });

  test("is possible only once", async () => {
    await renderDefinitions([{}]);
    await flagFirstDefinition();

    await pressControl("Definição denunciada");

    expect(screen.getByText("Você já denunciou esta definição.")).toBeOnTheScreen();
  });

  test("removes the card when the flag hides the definition", async () => {
    const { api } = await renderDefinitions([{}, {}]);
    api.handlers.createFlag = () => {
      api.state.entries[0]!.definitions.shift();
      return { isHidden: true };
    };

    await flagFirstDefinition();

    expectFirstDefinition("Sentido 2.");
  });

  test("opens the picker for a reader after sign-in", async () => {
    await renderDefinitions([{}], { isSignedIn: false });

    await pressControl("Denunciar definição");
    await completeSignIn();

    expect(screen.getByRole("radio", { name: "É ofensiva" })).toBeOnTheScreen();
  });
});
