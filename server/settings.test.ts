import { expect, test } from "vitest";
import { readSettings } from "./settings";

test("unset and empty settings give a server that only this computer can reach", () => {
  expect(readSettings({ HOST: "", PORT: " ", DATABASE_URL: "" })).toMatchObject({
    HOST: "127.0.0.1",
    PORT: 3000,
    ADMIN_EMAILS: [],
    TRUST_PROXY: [],
  });
});

test("settings as people type them are understood", () => {
  const settings = readSettings({
    ADMIN_EMAILS: " A@Example.org, b@example.org,",
    PUBLIC_URL: "https://Learn.example.org/",
    PORT: "8080\r",
    TRUST_PROXY: "10.0.0.0/8, ::1",
  });
  expect(settings).toMatchObject({
    ADMIN_EMAILS: ["a@example.org", "b@example.org"],
    PUBLIC_URL: "https://learn.example.org",
    PORT: 8080,
    TRUST_PROXY: ["10.0.0.0/8", "::1"],
  });
});

test.each([
  ["HOST", "http://secret"],
  ["PORT", "70000"],
  ["DATABASE_URL", "mysql://user:secret@db.example.org/school"],
  ["ADMIN_EMAILS", "a@example.org,secret"],
  ["SMTP_URL", "user:secret@mail.example.org"],
  ["PUBLIC_URL", "secret.example.org"],
  ["PUBLIC_URL", "https://example.org/secret"],
  ["TRUST_PROXY", "true"],
  ["LOG_LEVEL", "loud"],
])("a bad %s is named, and its value %s is not repeated", (name, value) => {
  expect(() => readSettings({ [name]: value })).toThrow(new RegExp(`^${name} must be (?!.*secret)`));
});
