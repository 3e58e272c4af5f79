import { expect, test } from 'vitest';
import { searchClinics } from './search';

const CLINICS = [
  ['Headingley', 'Leeds', 'LS6 2UE'],
  ['City Square', 'Leeds', 'LS1 4AP'],
  ['Docks', 'Liverpool', 'L3 4AA'],
  ["King's Cross", 'London', 'N1C 4AG'],
  ['Soho', 'London', 'W1D 3QU'],
  ['Abbey', 'St Albans', 'AL1 1BY'],
  ['Potteries', 'Stoke-on-Trent', 'ST1 1PS'],
  ['Island', 'Ynys Môn', 'LL77 7TW'],
].map(([name, town, postcode]) => ({ name, address: { town, postcode } }));

test.each([
  ['leeds', ['Headingley', 'City Square']],
  ['Leeds, West Yorkshire', ['Headingley', 'City Square']],
  ['liver', ['Docks']],
  ['st. albans', ['Abbey']],
  ['stoke on trent', ['Potteries']],
  ['ynys mon', ['Island']],
  ['kings cross', ["King's Cross"]],
  ['ls', ['Headingley', 'City Square']],
  ['LS1', ['City Square', 'Headingley']],
  ['LS 1', ['City Square', 'Headingley']],
  ['ls1 4', ['City Square', 'Headingley']],
  ['ls14ap', ['City Square', 'Headingley']],
  ['ls14a', ['Headingley', 'City Square']],
  ['Leeds LS1 4AP', ['City Square', 'Headingley']],
  ['LS17 8AA', ['Headingley', 'City Square']],
  ['L1', ['Docks']],
  ['w1d3qu', ['Soho', "King's Cross"]],
  ['SE15', ["King's Cross", 'Soho']],
  ['Truro', []],
  ['%', []],
])('a search for "%s" finds %j', (search, names) => {
  expect(searchClinics(CLINICS, search).map(({ name }) => name)).toEqual(names);
});
