import { newEmail } from '@rowan/dev/harness/customers';
import { expect, test } from 'vitest';
import { testServer } from '../../test/test-server';
import { staff } from '../staff/staff.tables';
import { StaffAlertsService } from './staff-alerts.service';

const { world, app, db, fakes, logLines } = await testServer();

async function addMember(role, disabledAt = null) {
  const email = newEmail();
  await db
    .insert(staff)
    .values({ email, name: 'Sample Member', role, createdAt: new Date(), disabledAt });
  return email;
}

async function alert(role) {
  await app
    .get(StaffAlertsService)
    .alert(db, role, { subject: 'Sample alert', text: 'Open the console.' });
  await world.runJobs();
}

const countMail = (...emails) => emails.map((email) => fakes.mailbox.read(email).length);

test('an alert goes to the active holders of its role and to nobody else', async () => {
  const members = [
    await addMember('gp'),
    await addMember('gp'),
    await addMember('gp', new Date()),
    await addMember('admin'),
  ];
  await alert('gp');
  expect(countMail(...members)).toEqual([1, 1, 0, 0]);
});

test('an alert waits until somebody holds its role', async () => {
  await alert('editor');
  const editor = await addMember('editor');
  await world.runJobs();
  expect(countMail(editor)).toEqual([1]);
});

test('an address that is refused gets the alert later, and colleagues get it at once and once', async () => {
  const members = [await addMember('operations'), await addMember('operations')];
  fakes.mailbox.refused.add(members[0]);
  await alert('operations');
  const meanwhile = countMail(...members);
  fakes.mailbox.refused.clear();
  await world.runJobs();
  expect({ meanwhile, later: countMail(...members) }).toEqual({ meanwhile: [0, 1], later: [1, 1] });
});

test('an address that is refused stays out of the log', async () => {
  const admin = await addMember('admin');
  fakes.mailbox.refused.add(admin);
  await alert('admin');
  expect(logLines.findLast((line) => line.includes('SMTP'))).not.toContain(admin);
});
