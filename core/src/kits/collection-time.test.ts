import fc from 'fast-check';
import { expect, test } from 'vitest';
import { hoursBetween, inLondon, londonDate, plusDays } from '../calendar';
import { nextCollectionTime } from './collection-time';

const bankHolidays = ['2027-03-26', '2027-03-29', '2027-12-27', '2027-12-28'];
const next = (code, now) =>
  nextCollectionTime({ markerCodes: [code], bankHolidays }, new Date(now));

test.each([
  [
    'Monday noon is good for a kit with no rules',
    'hba1c',
    '2027-01-11T12:00Z',
    '2027-01-11T15:00Z',
  ],
  ['a morning marker waits for the next morning', 'tsh', '2027-01-11T12:00Z', '2027-01-12T11:00Z'],
  ['half an hour is enough time left', 'tsh', '2027-01-11T10:30Z', '2027-01-11T11:00Z'],
  ['less than half an hour is not', 'tsh', '2027-01-11T10:31Z', '2027-01-12T11:00Z'],
  ['a fasting sample is taken in the morning', 'folate', '2027-01-11T12:00Z', '2027-01-12T11:00Z'],
  ['Friday waits for Monday', 'hba1c', '2027-01-15T08:00Z', '2027-01-18T15:00Z'],
  [
    'the eve of Good Friday waits for Tuesday, in summer time',
    'tsh',
    '2027-03-25T08:00Z',
    '2027-03-30T10:00Z',
  ],
])('%s', (_rule, code, now, until) => {
  expect(next(code, now).until).toEqual(new Date(until));
});

test('when it is too late to start a fast, the next posting day is given too', () => {
  expect(next('folate', '2027-01-14T08:00Z').ifNotFasting?.from).toEqual(
    new Date('2027-01-18T07:00Z'),
  );
});

test('the evening before leaves time to fast', () => {
  expect(next('folate', '2027-01-13T21:00Z').ifNotFasting).toBeNull();
});

test('the time given is always still to come, and its sample never waits over a day without post', () => {
  const moments = fc.date({
    min: new Date('2027-01-01'),
    max: new Date('2028-01-01'),
    noInvalidDate: true,
  });
  const property = fc.property(moments, fc.constantFrom('hba1c', 'tsh', 'folate'), (now, code) => {
    const { until } = next(code, now);
    expect(hoursBetween(now, until)).toBeGreaterThanOrEqual(0.5);
    expect([1, 2, 3, 4]).toContain(inLondon(until).getDay());
    expect(bankHolidays).not.toContain(londonDate(until));
    expect(bankHolidays).not.toContain(plusDays(londonDate(until), 1));
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});
