import { expect, test } from 'vitest';
import { kitAtLab } from '../../test/lab';
import { hl7, obr, obx, vitaminD } from '../../test/lab-messages';
import { testServer } from '../../test/test-server';

const { world } = await testServer();
const NOTE = 'NTE|1||Biotin may have interfered.';

async function afterRelease(first: string[], later: string[]) {
  const scene = await kitAtLab(world);
  await scene.lab.send(hl7(obr(scene.kit.id), ...first));
  await scene.release();
  await scene.lab.send(hl7(obr(scene.kit.id), ...later));
  return scene;
}

test.each([
  ['a note beside the same value', [vitaminD(60), NOTE], 'Biotin'],
  ['a note with no observation', [NOTE], 'Biotin'],
  ['a comment sent as an observation', [obx('COM', 'Biotin suspected.', '', 'F', 'TX')], 'Biotin'],
  ['a test that was not ordered', [obx('ferritin', 4, 'ug/L')], 'Ferritin'],
])('%s brings a released result back to a GP', async (_, later, words) => {
  const { review } = await afterRelease([vitaminD(60)], later);
  expect((await review())?.lab.notes).toEqual([expect.stringContaining(words)]);
});

test.each([
  ['a note that the GP has read', [vitaminD(60), NOTE], [vitaminD(60), NOTE]],
  ['a value that its correction overtook', [vitaminD(65, 'C')], [vitaminD(60)]],
])('%s leaves a released result alone', async (_, first, later) => {
  const { review } = await afterRelease(first, later);
  expect(await review()).toBeNull();
});

test.each([
  ['Reviewed.', 'Your results are ready'],
  ['Please test again without biotin.', 'Your results have been updated'],
])('released again with "%s", the newest message is "%s"', async (gpComment, title) => {
  const { customer, review } = await afterRelease([vitaminD(60)], [NOTE]);
  const { resultSetId, revision } = (await review())!;
  const gp = await world.as('gp');
  await gp.post(`/staff/reviews/${resultSetId}/release`, { revision, gpComment });
  expect((await customer.get('/notifications'))[0].title).toBe(title);
});
