import { toOutcode, validOutcode } from 'postcode';
import type { Clinic } from './clinic';

type Place = Pick<Clinic, 'name' | 'address'>;

const LONDON_AREAS = ['E', 'EC', 'N', 'NW', 'SE', 'SW', 'W', 'WC'];

/** Leaves capitals and digits, so that "st. albans" is "St Albans". */
const squash = (text: string): string =>
  text
    .normalize('NFKD')
    .toUpperCase()
    .replace(/[^A-Z\d]/g, '');

const areaOf = (outcode: string): string => outcode.replace(/\d.*/, '');

/** LS1 from "ls14ap", "LS 1", "LS1 4" or "Leeds, LS1". */
function outcodeIn(text: string): string | undefined {
  const whole = squash(text);
  return toOutcode(whole) ?? [...text.split(/[\s,]+/).map(squash), whole].find(validOutcode);
}

/** Lower is better, and -1 is no match. */
function rank({ name, address }: Place, search: string): number {
  const typed = squash(search);
  const outcode = outcodeIn(search);
  const area = areaOf(outcode ?? typed);
  const clinicOutcode = toOutcode(address.postcode) ?? '';
  const clinicArea = areaOf(clinicOutcode);
  const isInTown = (words: string): boolean =>
    words !== '' && squash(address.town).startsWith(words);
  return [
    outcode === clinicOutcode,
    area === clinicArea,
    search.split(',').map(squash).some(isInTown),
    typed.length > 2 && squash(name + address.town).includes(typed),
    LONDON_AREAS.includes(area) && LONDON_AREAS.includes(clinicArea),
  ].indexOf(true);
}

/** The clinics that match a town, a name or any leading part of a postcode, best match first. */
export function searchClinics<Found extends Place>(clinics: Found[], search: string): Found[] {
  return clinics
    .map((clinic) => ({ clinic, place: rank(clinic, search) }))
    .filter(({ place }) => place >= 0)
    .sort((one, other) => one.place - other.place)
    .map(({ clinic }) => clinic);
}
