import { everyDay, SAMPLE_CLINIC } from '@rowan/dev/harness/clinics';
import { expect, test } from 'vitest';
import { isOnOffer, slotsOn, slotsOnOffer } from './slots';

const clinicWith = (details = {}) => ({
  ...SAMPLE_CLINIC,
  hours: everyDay({ opens: '08:00', closes: '09:00' }),
  ...details,
});
const utcTimes = (clinic, day) =>
  slotsOn(clinic, day).map((slot) => slot.toISOString().slice(11, 16));

test.each([
  ['2027-03-27', ['08:00', '08:30']],
  ['2027-03-28', ['07:00', '07:30']],
  ['2027-10-30', ['07:00', '07:30']],
  ['2027-10-31', ['08:00', '08:30']],
])('eight to nine in London on %s gives slots at %j UTC', (day, times) => {
  expect(utcTimes(clinicWith(), day)).toEqual(times);
});

test('no slot runs into a break or past closing time', () => {
  const hours = everyDay({ opens: '08:00', closes: '08:50' }, { opens: '13:00', closes: '13:20' });
  expect(utcTimes(clinicWith({ hours, slotMinutes: 20 }), '2027-01-12')).toEqual([
    '08:00',
    '08:20',
    '13:00',
  ]);
});

test('each weekday has its own hours', () => {
  const hours = { ...everyDay(), sunday: [{ opens: '10:00', closes: '10:30' }] };
  const saturdayToMonday = ['2027-01-09', '2027-01-10', '2027-01-11'];
  expect(saturdayToMonday.map((day) => utcTimes(clinicWith({ hours }), day))).toEqual([
    [],
    ['10:00'],
    [],
  ]);
});

test('a closed date has no slots', () => {
  expect(slotsOn(clinicWith({ closedDates: ['2027-01-12'] }), '2027-01-12')).toEqual([]);
});

test.each([
  ['Good Friday', '2027-03-26', 'LS1 4AP', 0],
  ['the day off in place of Christmas', '2027-12-27', 'LS1 4AP', 0],
  ['the day off in place of Boxing Day', '2027-12-28', 'LS1 4AP', 0],
  ["England's summer holiday", '2027-08-30', 'LS1 4AP', 0],
  ["England's summer holiday", '2027-08-30', 'EH1 1YZ', 2],
  ["Scotland's summer holiday", '2027-08-02', 'EH1 1YZ', 0],
  ["St Patrick's Day", '2027-03-17', 'BT1 5GS', 0],
  ["St Patrick's Day", '2027-03-17', 'LS1 4AP', 2],
])('on %s (%s) a clinic at %s has %i slots', (_name, day, postcode, count) => {
  expect(slotsOn(clinicWith({ address: { postcode } }), day)).toHaveLength(count);
});

test('slots are offered from an hour ahead until four weeks from today', () => {
  const slots = [...slotsOnOffer(clinicWith(), new Date('2027-01-12T07:15:00Z'))];
  expect([slots[0], slots.at(-1)]).toEqual([
    new Date('2027-01-12T08:30:00Z'),
    new Date('2027-02-09T08:30:00Z'),
  ]);
});

test('every slot that is offered across a clock change can be booked', () => {
  const now = new Date('2027-03-20T23:30:00Z');
  const offered = [...slotsOnOffer(clinicWith(), now)];
  expect(offered.filter((slot) => isOnOffer(clinicWith(), slot, now))).toHaveLength(52);
});
