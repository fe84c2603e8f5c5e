import { addAuthenticator, onLocalhost } from "./steps/passkeys";
import { expect, test } from "./support";

test("a learner adds a passkey, signs in with it, and cannot once it is removed", async ({ school, newDevice }) => {
  const learner = await school.learner({ displayName: "Passkey Holder" });
  const device = await newDevice(onLocalhost(school.url));
  const { page } = device;
  const press = (name: string) => page.getByRole("button", { name }).last().click();
  await addAuthenticator(device);

  await device.open();
  await press("Sign in with a passkey");
  await expect(page.getByText("No passkey was used.")).toBeVisible();

  await device.signIn(learner.email);
  await press("Account");
  await press("Add a passkey");
  await expect(page.getByText("Not used yet")).toBeVisible();
  await press("Add a passkey");
  await expect(page.getByText("This device already has a passkey")).toBeVisible();

  await press("Sign out");
  await press("Sign in with a passkey");
  await press("Account");
  await expect(page.getByRole("heading", { name: "Passkey Holder" })).toBeVisible();
  await expect(page.getByText(/^Last used/)).toBeVisible();

  await press("Remove passkey");
  await page.getByRole("dialog").getByRole("button", { name: "Remove passkey" }).click();
  await expect(page.getByText(/^Last used/)).toBeHidden();
  await press("Sign out");
  await press("Sign in with a passkey");
  await expect(page.getByText("This passkey is no longer on an account here.")).toBeVisible();
});

test("no passkey button is offered where it could not work, and the account screen says why", async ({
  school,
  device: numeric,
  newDevice,
}) => {
  const unsupported = await newDevice(onLocalhost(school.url));
  await unsupported.context.addInitScript(() => delete window.PublicKeyCredential);
  for (const [device, reason] of [
    [numeric, "Browsers allow no passkeys at a numeric address."],
    [unsupported, "This device cannot use passkeys here."],
  ] as const) {
    const button = device.page.getByRole("button", { name: /passkey/i });
    await device.open();
    await expect(device.page.getByRole("textbox", { name: "E-mail" })).toBeVisible();
    await expect(button).toHaveCount(0);
    await device.signIn((await school.learner()).email);
    await device.open("/account");
    await expect(device.page.getByText(reason)).toBeVisible();
    await expect(button).toHaveCount(0);
  }
});
