import { emailedCode, emailedLinkToken } from '../../harness/customers';
import type { Scenes, Stage } from '../scene';

const EMAIL = 'sample@example.com';

async function typeEmail({ open, fill }: Stage): Promise<void> {
  await open('/sign-in');
  await fill('Email address', EMAIL);
}

async function askForCode(stage: Stage): Promise<void> {
  await typeEmail(stage);
  await stage.tap('Send my code');
  await stage.page.getByText('Check your email').waitFor();
}

export const scenes: Scenes = {
  welcome: ({ open }) => open('/'),
  email: typeEmail,
  async offline(stage) {
    await typeEmail(stage);
    await stage.goOffline();
    await stage.tap('Send my code');
  },
  code: askForCode,
  async 'wrong-code'(stage) {
    await askForCode(stage);
    const code = await emailedCode(stage.world, EMAIL);
    await stage.fill('Six-digit code', code === '004217' ? '004218' : '004217');
    await stage.page.getByRole('alert').waitFor();
  },
  async 'expired-link'({ world, open }) {
    const token = await emailedLinkToken(world, EMAIL);
    await world.advanceClock({ hours: 1 });
    await open(`/sign-in?token=${token}`);
  },
};
