import { Client } from '@rowan/dev/harness/client';
import { expect, test } from 'vitest';
import { formatKitId } from '@rowan/core/kits/kit-id';
import { kitAtLab, newLab, sendTo } from '../../../server/test/lab';
import { hl7, obr, obx, vitaminD } from '../../../server/test/lab-messages';
import { axeFaults, testConsole, textOf } from '../../test/test-console';

const { world, open } = await testConsole();

const click = (scope, name) => scope.getByRole('button', { name }).click();

async function submitDialog(page) {
  await page.getByRole('dialog').locator('[type=submit]').click();
  await page.getByRole('dialog').locator('form').waitFor({ state: 'detached' });
}

async function heldMessage(value = 61.25) {
  const scene = await kitAtLab(world);
  await scene.lab.send(hl7(obr(scene.kit.id), obx('VD25^Vit D', value, 'nmol/L')));
  const page = await open('operations', '/lab-messages');
  return { ...scene, page, card: page.getByRole('article', { name: formatKitId(scene.kit.id) }) };
}

const statusWith = async (lab) => (await sendTo(lab, '/lab/results/check', hl7())).status;

test('a held message shows its cause and no value, and passes axe', async () => {
  const { page, card } = await heldMessage();
  expect(await textOf(card)).toContain('The code “VD25” (Vit D) is not mapped to a marker.');
  expect(await page.content()).not.toContain('61.25');
  expect(await axeFaults(page)).toEqual([]);
});

test('mapping its code sends a held message on to the GP', async () => {
  const { page, card, draft } = await heldMessage();
  await click(card, 'Map this code');
  await page.getByLabel('What it means').selectOption('vitamin_d');
  await submitDialog(page);
  await page.getByText('The message has been applied.').waitFor();
  expect(await draft()).toEqual({ vitamin_d: 61 });
});

test('a dismissed message is listed with its reason', async () => {
  const { page, card } = await heldMessage();
  await click(card, 'Dismiss');
  await page.getByLabel('Reason').fill('Sent again by the lab');
  await submitDialog(page);
  await page.getByRole('radiogroup').getByText('Dismissed').click();
  expect(await textOf(card)).toContain('Sent again by the lab');
});

test("a new lab's key is shown, works, and passes axe", async () => {
  const page = await open('operations', '/partners');
  await click(page, 'Add a lab or shipper');
  await page.getByLabel('Name').fill('Second Sample Lab');
  await page.getByRole('radio', { name: 'Lab' }).check();
  await submitDialog(page);
  const key = await page.getByRole('textbox', { name: 'Key' }).inputValue();
  expect(await statusWith(new Client(world.url, key))).toBe(200);
  expect(await axeFaults(page)).toEqual([]);
});

test.each(['Disable', 'New key'])('"%s" stops a lab\'s key from working', async (button) => {
  const lab = await newLab(world);
  const page = await open('operations', '/partners');
  await click(page.getByRole('row', { name: lab.name }), button);
  await submitDialog(page);
  expect(await statusWith(lab.client)).toBe(401);
});

test("a code added to a lab's map is listed, and passes axe", async () => {
  const lab = await newLab(world);
  const page = await open('operations', '/partners');
  await page.getByRole('row', { name: lab.name }).getByRole('link').click();
  await click(page, 'Add a code');
  await page.getByRole('textbox', { name: "The lab's code" }).fill(' k/1 ');
  await page.getByLabel('What it means').selectOption('note');
  await submitDialog(page);
  expect(await textOf(page.getByRole('row', { name: 'K/1' }))).toContain('Not a Rowan marker');
  expect(await axeFaults(page)).toEqual([]);
});

test("removing a lab's last code leaves its map empty", async () => {
  const lab = await newLab(world);
  await lab.map('U&E', null);
  const page = await open('operations', `/partners/${lab.id}/codes`);
  await click(page, 'Remove');
  await submitDialog(page);
  expect(await textOf(page.getByRole('heading', { level: 2 }))).toBe('No codes mapped yet');
});

test('a GP goes from the queue to a held same-day value and records the call', async () => {
  const { kit, lab } = await kitAtLab(world);
  await lab.send(hl7(obr(kit.id), vitaminD(420), obx('K', 4)));
  const page = await open('gp', '/reviews');
  await page.getByRole('link', { name: 'Follow it up' }).click();
  await click(page, 'See the values');
  expect(await textOf(page.getByRole('dialog'))).toContain('420 nmol/L');
  expect(await axeFaults(page)).toEqual([]);
  await page.getByLabel('What you did').fill('Called the customer.');
  await submitDialog(page);
  expect(await textOf(page.getByRole('heading', { level: 2 }))).toBe('Nothing to follow up');
});

test("the review page shows the lab's note as text", async () => {
  const { kit, lab, review } = await kitAtLab(world);
  await lab.send(hl7(obr(kit.id), vitaminD(60), 'NTE|1||<b>Slightly</b> haemolysed'));
  const page = await open('gp', `/reviews/${(await review()).resultSetId}`);
  expect(await textOf(page.getByRole('region', { name: 'From the lab' }))).toContain(
    '<b>Slightly</b> haemolysed',
  );
});
