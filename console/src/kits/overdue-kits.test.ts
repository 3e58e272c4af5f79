import { formatKitId } from '@rowan/core/kits/kit-id';
import { dispatchKit, newKit } from '@rowan/dev/harness/kits';
import { expect, test } from 'vitest';
import { axeFaults, testConsole, textOf } from '../../test/test-console';

const { world, open } = await testConsole();

async function openUndeliveredKit() {
  const { customer, kit } = await newKit(world);
  await dispatchKit(world, kit);
  await world.advanceClock({ days: 6 });
  const page = await open('operations', '/overdue-kits');
  const row = page
    .getByRole('table', { name: 'Not delivered' })
    .getByRole('row', { name: formatKitId(kit.id) });
  await row.waitFor();
  return { customer, kit, page, row };
}

test('a kit that was never delivered is listed with its wait', async () => {
  const { row } = await openUndeliveredKit();
  expect(await textOf(row)).toContain('6 days');
});

test('operations mark a kit as lost', async () => {
  const { customer, kit, page, row } = await openUndeliveredKit();
  await row.getByRole('button', { name: 'Mark as lost' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Mark as lost' }).click();
  await page.getByText('The customer has been told.').waitFor();
  expect((await customer.get(`/kits/${kit.id}`)).lostAt).not.toBeNull();
});

test('the page has no accessibility faults', async () => {
  const { page } = await openUndeliveredKit();
  expect(await axeFaults(page)).toEqual([]);
});
