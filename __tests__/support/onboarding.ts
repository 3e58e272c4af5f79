import { fill, pickDate, press } from './gestures';

const ANSWERS = {
  async contact() {
    await fill('Full name', ' Sample  Customer ');
    await fill('Phone number', '07700 900123');
  },
  async birth() {
    await pickDate('Date of birth', new Date(1988, 3, 12));
    await press('Female', 'radio');
  },
  async body() {
    await fill('Centimetres', '168');
    await fill('Kilograms', '64');
  },
  activity: () => press('Active', 'radio'),
  smoking: () => press("I've never smoked", 'radio'),
  alcohol: () => fill('Alcohol in a usual week', '6'),
  goals: () => press('More energy', 'checkbox'),
  consent: () => press(/I agree/, 'checkbox'),
};
type Step = keyof typeof ANSWERS;

/** Gives the sample profile's answers to these steps and those between, and moves on from each. */
export async function answerSteps(first: Step, last: Step) {
  const steps = Object.keys(ANSWERS);
  for (const step of steps.slice(steps.indexOf(first), steps.indexOf(last) + 1)) {
    await ANSWERS[step]();
    await press(step === 'consent' ? 'Finish' : 'Continue');
  }
}
