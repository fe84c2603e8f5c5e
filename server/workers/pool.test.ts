import { expect, test } from "vitest";
import { wordingOf } from "../languages/word";
import { CERTIFICATE_TEXT } from "../testing/pdfs";
import { createPool } from "./pool";

test("a full pool answers 503 at once, finishes what it took, and takes work again, also after a failure", async () => {
  const run = createPool("certificates", 1, 2);
  const render = async () =>
    Buffer.from(await run("renderCertificate", CERTIFICATE_TEXT, wordingOf("en"))).toString("latin1", 0, 5);
  const taken = [render(), render()];
  await expect(Promise.race([...taken, render()])).rejects.toMatchObject({
    status: 503,
    headers: { "retry-after": "10" },
  });
  expect(await Promise.all(taken)).toEqual(["%PDF-", "%PDF-"]);
  await expect(run("renderCertificate", {})).rejects.toThrow();
  expect(await render()).toBe("%PDF-");
});
