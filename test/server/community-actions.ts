import { randomUUID } from "node:crypto";

import times from "lodash/times";

import type { Definition, FlagReason } from "../../contract/definitions";
import type { TestServer, TestUser } from "./test-server";

export function createUsers(server: TestServer, userCount: number): Promise<TestUser[]> {
  return Promise.all(times(userCount, () => server.createUser()));
}

/** Returns a valid body for POST /definitions. The word and the text default to unique values. */
export function createSubmission(fields: object = {}) {
  return {
    wordId: `palavra ${randomUUID()}`,
    text: `Definição ${randomUUID()}.`,
    class: "substantivo",
    ...fields,
  };
}

export function submitDefinition(server: TestServer, user: TestUser, fields: object = {}) {
  return server.request("POST", "/definitions", { user, body: createSubmission(fields) });
}

export function editDefinition(
  server: TestServer,
  user: TestUser,
  id: string,
  fields: object = {},
) {
  return server.request("PATCH", `/definitions/${id}`, { user, body: createSubmission(fields) });
}

/** Sends a decision as a new moderator. */
export async function moderateDefinition(
  server: TestServer,
  id: string,
  action: string,
  body?: object,
) {
  const user = await server.createUser("moderator");
  return server.request("POST", `/moderation/${id}/${action}`, { user, body });
}

/** Submits a definition as a new member. */
export async function createPendingDefinition(server: TestServer, fields: object = {}) {
  const author = await server.createUser();
  const definition: Definition = (await submitDefinition(server, author, fields)).body;
  return { ...definition, author };
}

export async function createPublishedDefinition(server: TestServer, fields: object = {}) {
  const { id, author } = await createPendingDefinition(server, fields);
  const definition: Definition = (await moderateDefinition(server, id, "publish")).body;
  return { ...definition, author };
}

/** A null `value` removes the vote. */
export function castVote(
  server: TestServer,
  user: TestUser,
  definitionId: string,
  value: number | null,
) {
  return value === null
    ? server.request("DELETE", `/votes?definitionId=${definitionId}`, { user })
    : server.request("PUT", "/votes", { user, body: { definitionId, value } });
}

export function flagDefinition(
  server: TestServer,
  user: TestUser,
  definitionId: string,
  reason: FlagReason = "wrong",
) {
  return server.request("POST", "/flags", { user, body: { definitionId, reason } });
}

/** Flags a definition as `flagCount` new members at once. Returns those members. */
export async function addFlags(
  server: TestServer,
  definitionId: string,
  flagCount: number,
  reason?: FlagReason,
) {
  const users = await createUsers(server, flagCount);
  await Promise.all(users.map((user) => flagDefinition(server, user, definitionId, reason)));
  return users;
}

export function readDefinitionRow({ database }: TestServer, id: string) {
  return database.selectFrom("definitions").selectAll().where("id", "=", id).executeTakeFirst();
}

export function readWordRow({ database }: TestServer, id: string) {
  return database.selectFrom("words").selectAll().where("id", "=", id).executeTakeFirst();
}
