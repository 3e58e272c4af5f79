import { londonDate, plusMonths } from '@rowan/core/calendar';
import { NO_ANSWERS } from '@rowan/core/kits/answers';
import { advise } from '../src/clinical/advice/advise';
import { buildKitResults } from '../src/clinical/kit-results';

/** 8 am in London, in summer. */
const JUNE_MORNING = '2027-06-15T07:00:00.000Z';

/** A number, a bound such as '<0.01', or a reject reason. */
function toMeasurement([markerCode, given]) {
  if (typeof given === 'number') return { markerCode, value: given, comparator: null };
  const bound = /^([<>]=?)(.+)$/.exec(given);
  return bound
    ? { markerCode, value: Number(bound[2]), comparator: bound[1] }
    : { markerCode, rejectReason: given };
}

export function resultsOf(values, { sex = 'female', age = 34, answers = {} } = {}) {
  return buildKitResults({
    markerCodes: Object.keys(values),
    measurements: Object.entries(values).map(toMeasurement),
    sex,
    age,
    answers: { ...NO_ANSWERS, ...answers },
  });
}

/** By default, someone whose habits set off no rule. */
export function healthProfile(overrides = {}) {
  return {
    dob: '1993-01-01',
    sexAtBirth: 'female',
    heightCm: 170,
    weightKg: 65,
    smoking: 'never',
    alcoholUnitsWeek: 4,
    activity: 'medium',
    ...overrides,
  };
}

/** `earlier` maps a sample's date to its values. */
export function guidanceFor(
  values,
  {
    sex = 'female',
    age = 34,
    answers = {},
    sampledAt = JUNE_MORNING,
    earlier = {},
    ...habits
  } = {},
) {
  const markers = resultsOf(values, { sex, age, answers });
  const dob = plusMonths(londonDate(sampledAt), -12 * age - 1);
  const guidance = advise({
    results: markers,
    earlier: Object.entries(earlier).map(([day, then]) => ({
      sampledAt: `${day}T08:00:00.000Z`,
      markers: resultsOf(then, { sex, age }),
    })),
    profile: healthProfile({ dob, sexAtBirth: sex, ...habits }),
    answers: { ...NO_ANSWERS, fasted: true, ...answers },
    sampledAt,
  });
  return { ...guidance, markers };
}

export const idsOf = (items) => items.map(({ id }) => id);

export const codesOf = (actions) => actions.map(({ code }) => code);
