import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';
import { screen } from '@testing-library/react-native';
import { newCustomer } from '@/dev/harness/customers';
import { orderKit } from '@/dev/harness/orders';
import { openApp } from '../support/app';
import { press } from '../support/gestures';
import { findMarker } from '../support/results';
import { world } from '../support/world';

function releaseInConsole(comment) {
  const script = ['--import', '@swc-node/register/esm-register', 'console/release-next.ts'];
  const cwd = path.join(__dirname, '../../dev');
  return promisify(execFile)(process.execPath, [...script, world.url, comment], { cwd });
}

const labReport = (kitId) =>
  [
    'MSH|^~\\&|LIMS|Sample Lab|ROWAN|ROWAN|20270105091500+0000||ORU^R01^ORU_R01|MSG0001|P|2.5.1|||AL|NE|GBR',
    'PID|1||100001^^^Sample Lab^MR||Customer^Sample||19880412|F',
    'PV1|1|O',
    `ORC|RE|${kitId}|27B000123||CM`,
    `OBR|1|${kitId}|27B000123|BIO^Biochemistry^L|||||||||||||||||||||F`,
    'OBX|1|NM|62292-8^25-hydroxyvitamin D^LN||30|ng/mL^^UCUM|20-70|N|||F',
    'OBX|2|SN|3016-3^Thyrotropin^LN||<^0.01|m[IU]/L^^UCUM|0.27-4.20|L|||F',
    'NTE|1||Checked on a second analyser.',
    'SPM|1|||119364003^Serum specimen^SCT',
  ].join('\r');

test("a lab's HL7 message travels through the GP's console to the result screen", async () => {
  const customer = await newCustomer(world);
  const { kit } = await orderKit(customer, { markerCodes: ['vitamin_d', 'tsh'] });
  const lab = await world.as('lab');
  await lab.send('POST', '/lab/results', labReport(kit.id), {
    'content-type': 'x-application/hl7-v2+er7',
  });
  await releaseInConsole('Please repeat the thyroid test.');

  await openApp(customer, '/results');
  await press(/Ready/);

  expect(await findMarker('Vitamin D')).toHaveTextContent(/75nmol\/L.?Normal/);
  expect(await findMarker('TSH')).toHaveTextContent(/<0\.01mIU\/L.?Low/);
  expect(screen.getByText('Please repeat the thyroid test.')).toBeOnTheScreen();
});
