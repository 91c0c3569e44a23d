import {
  generateEmail,
  requestCode,
  requestLink,
  signIn,
} from "../../../test/server/sign-in-actions";
import { createTestServer, type TestServer } from "../../../test/server/test-server";

let server: TestServer;
beforeAll(async () => {
  server = await createTestServer();
});
afterAll(() => server.close());

function getLastMail() {
  return server.sentMails.at(-1)!;
}

test.each([
  ["pt-BR", /^\d{6} é o seu código do Verbete$/],
  ["en-US", /^\d{6} is your Verbete code$/],
])("follows Accept-Language %s", async (language, expectedSubject) => {
  await requestLink(server, generateEmail(), { "accept-language": language });

  expect(getLastMail().subject).toMatch(expectedSubject);
});

test("prefers the locale that the member chose", async () => {
  const user = await signIn(server);
  await server.request("PATCH", "/account", { user, body: { locale: "en" } });

  await requestLink(server, user.email, { "accept-language": "pt-BR" });

  expect(getLastMail().html).toContain('<html lang="en">');
});

test("puts the address and the code in the fragment of the link", async () => {
  const code = await requestCode(server, "d'agua+teste@verbete.example");

  const linkStart = "https://verbete.example/sign-in#email=d%27agua%2Bteste%40verbete.example";
  expect(getLastMail().text).toContain(`${linkStart}&code=${code}\n`);
  expect(getLastMail().html).toContain(`href="${linkStart}&amp;code=${code}"`);
});

test("shows the code as one text node, so that it can be copied", async () => {
  const code = await requestCode(server, generateEmail());

  expect(getLastMail().html).toContain(`>${code}<`);
});
