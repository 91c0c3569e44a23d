import { randomUUID } from "node:crypto";

import type { Session } from "../../contract/accounts";
import type { TestServer } from "./test-server";

export function generateEmail(): string {
  return `${randomUUID()}@verbete.example`;
}

export function requestLink(server: TestServer, email: string, headers?: Record<string, string>) {
  return server.request("POST", "/auth/link", { body: { email }, headers });
}

/** Requests a sign-in mail and returns its code. */
export async function requestCode(server: TestServer, email: string): Promise<string> {
  await requestLink(server, email);
  return server.sentMails.findLast((mail) => mail.to === email)!.text.match(/\d{6}/)![0];
}

export function verifyCode(server: TestServer, email: string, code: string) {
  return server.request("POST", "/auth/verify", { body: { email, code } });
}

export async function signIn(server: TestServer, email = generateEmail()) {
  const session: Session = (await verifyCode(server, email, await requestCode(server, email))).body;
  return { ...session.user, token: session.token };
}
