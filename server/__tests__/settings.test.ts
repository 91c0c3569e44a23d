import { readSettings } from "../settings";

const REQUIRED_VARIABLES = {
  DATABASE_URL: "postgres://verbete:password@localhost/verbete",
  SMTP_URL: "smtp://localhost:2525",
  MAIL_FROM: "Verbete <ola@verbete.example>",
  PUBLIC_URL: "https://verbete.example/",
  SECRET_KEY: "x".repeat(32),
};

test.each(Object.keys(REQUIRED_VARIABLES))("refuses to start without %s", (name) => {
  expect(() => readSettings({ ...REQUIRED_VARIABLES, [name]: undefined })).toThrow(name);
});

test.each([
  ["SECRET_KEY", "short"],
  ["PORT", "http"],
  ["TRUSTED_PROXIES", "true"],
])("rejects %s=%s", (name, value) => {
  expect(() => readSettings({ ...REQUIRED_VARIABLES, [name]: value })).toThrow(name);
});

test("by default listens on loopback and trusts no proxy", () => {
  expect(readSettings(REQUIRED_VARIABLES)).toMatchObject({
    host: "127.0.0.1",
    port: 3000,
    trustedProxies: [],
  });
});
