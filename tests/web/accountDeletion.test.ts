import { takeSignInCode } from '@/dev/fakes/fakeSenders';
import { findSellerId } from '@/functions/src/signIn/sellerAccounts';
import { createUniquePhoneNumber, seedStore } from '@/tests/support/fixtures';

import { closePages, openPage } from './support/browser';
import { startWebSite } from './support/webSite';

let site;
beforeAll(async () => {
  site = await startWebSite({ signInCountryCodes: ['CI'] });
});
afterEach(closePages);

async function submitPhone(phoneText) {
  const page = await openPage(`${site.baseUrl}/delete-account`);
  await page.getByLabel('Country').selectOption('CI');
  await page.getByLabel('phone number').fill(phoneText);
  await page.getByRole('button', { name: 'Send me a code' }).click();
  return page;
}

async function submitCode(page, code) {
  await page.getByLabel('Your code').fill(code);
  await page.getByRole('button', { name: 'Delete my account for good' }).click();
}

test('a local number and its code delete the account', async () => {
  const { seller } = await seedStore({ projectId: site.projectId });
  const page = await submitPhone(seller.phone.replace('+225', ''));
  await submitCode(page, await takeSignInCode(site.context.firestore, seller.phone));

  await page.getByRole('heading', { name: 'Your account is deleted' }).waitFor();
  expect(await findSellerId(site.context, seller.phone)).toBeNull();
});

test('a wrong code keeps the account and counts the attempts left', async () => {
  const { seller } = await seedStore({ projectId: site.projectId });
  const page = await submitPhone(seller.phone);
  const code = await takeSignInCode(site.context.firestore, seller.phone);
  await submitCode(page, code === '000000' ? '111111' : '000000');

  expect(await page.getByRole('alert').textContent()).toContain('Attempts left: 4');
  expect(await findSellerId(site.context, seller.phone)).toBe(seller.id);
});

test('a confirmation without a requested code keeps the account', async () => {
  const { seller } = await seedStore({ projectId: site.projectId });
  const body = new URLSearchParams({ phone: seller.phone, code: '123456' });
  await fetch(`${site.baseUrl}/delete-account/confirm`, { method: 'POST', body });
  expect(await findSellerId(site.context, seller.phone)).toBe(seller.id);
});

test('a number without an account is told so only after its code', async () => {
  const phone = createUniquePhoneNumber();
  const page = await submitPhone(phone);
  await submitCode(page, await takeSignInCode(site.context.firestore, phone));
  await page.waitForURL(/confirm/);
  expect(await page.locator('h1').textContent()).toBe('No account uses this number');
});

test('a second request within a minute asks for the code already sent', async () => {
  const phone = createUniquePhoneNumber();
  await (await submitPhone(phone)).getByLabel('Your code').waitFor();
  const page = await submitPhone(phone);
  expect(await page.getByRole('alert').textContent()).toContain('A code was just sent');
});

test.each([
  ['07 12 34 56', 'now have 10 digits'],
  ['+2348031234567', 'cannot send a code to this country'],
])('the rejected number %s stays in the field with its cause', async (phoneText, cause) => {
  const page = await submitPhone(phoneText);
  expect(await page.getByRole('alert').textContent()).toContain(cause);
  expect(await page.getByLabel('phone number').inputValue()).toBe(phoneText);
});
