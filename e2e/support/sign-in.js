/** Resolves once the sign-in screen has gone. `codeFor(identity)` gives the last code sent. */
export async function signInThroughScreen(page, identity, codeFor) {
  const codeField = page.getByLabel('Six-digit code');
  await page.goto('/app/');
  await page.getByLabel('Mobile number or e-mail').fill(identity);
  await page.getByRole('button', { name: 'Send code' }).click();
  await codeField.waitFor();
  await codeField.fill(await codeFor(identity));
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  await codeField.waitFor({ state: 'hidden' });
}
