import type { StaffRole } from '@rowan/core/roles';
import type { Page } from 'playwright-core';
import type { Client } from '../harness/client';
import { emailedCode } from '../harness/customers';
import { authenticatorCode } from '../harness/staff';
import type { World } from '../harness/world';

interface Browsing {
  world: World;
  page: Page;
}

/** Opens a console page, signed in as the sample holder of a role or as a particular member. */
export async function openConsole(
  { world, page }: Browsing,
  who: StaffRole | Client,
  path = '/',
): Promise<void> {
  const { token = '' } = typeof who === 'string' ? await world.as(who) : who;
  await page.goto(`${world.url}/health/ready`);
  await page.evaluate((value) => localStorage.setItem('rowan.staffToken', value), token);
  await page.goto(`${world.url}/console${path}`);
  await page.getByRole('heading', { level: 1 }).waitFor();
  await page.getByRole('status', { name: 'Loading' }).first().waitFor({ state: 'detached' });
}

export async function typeEmailedCode({ world, page }: Browsing, email: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Work email' }).fill(email);
  await page.keyboard.press('Enter');
  await page.getByLabel('Emailed code').waitFor();
  await page.keyboard.type(`${await emailedCode(world, email)}\n`);
  await page.getByLabel('Authenticator code').waitFor();
}

/** Works through the sign-in page by keyboard. */
export async function typeBothCodes(browsing: Browsing, email: string): Promise<void> {
  await typeEmailedCode(browsing, email);
  await browsing.page.keyboard.type(`${await authenticatorCode(browsing.world, email)}\n`);
  await browsing.page.getByRole('navigation').waitFor();
}
