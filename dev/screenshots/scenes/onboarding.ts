import type { Scenes, Stage } from '../scene';

const ANSWERS: Scenes = {
  async contact({ fill }) {
    await fill('Full name', 'Sample Customer');
    await fill('Phone number', '07700 900123');
  },
  async birth({ tap }) {
    for (const name of ['Date of birth', 'Done', 'Female']) await tap(name);
  },
  async body({ fill, tap }) {
    await fill('Centimetres', '168');
    await fill('Kilograms', '64');
    await tap('Use stone');
  },
  activity: ({ tap }) => tap('Active'),
  smoking: ({ tap }) => tap("I've never smoked"),
  alcohol: ({ fill }) => fill('Alcohol in a usual week', '6'),
  async goals({ tap }) {
    for (const name of ['More energy', 'A healthy heart']) await tap(name);
  },
  consent: ({ tap }) => tap('Finish'),
};

async function answerUpTo(last: string, stage: Stage): Promise<void> {
  await stage.signIn({ email: 'sample@example.com' });
  for (const [step, answer] of Object.entries(ANSWERS)) {
    await answer(stage);
    if (step === last) return;
    await stage.tap('Continue');
  }
}

export const scenes: Scenes = Object.fromEntries(
  Object.keys(ANSWERS).map((step) => [step, (stage: Stage) => answerUpTo(step, stage)]),
);
