import { expect, test } from 'vitest';
import { guidanceFor, idsOf } from '../../../test/clinical';
import { RULES } from './rulebook';

const MAN = { sex: 'male' };
const USUAL = { alp: 70 };
const on = (sampledAt) => ({ sampledAt });
const said = (answers) => ({ answers });
const after = (values) => ({ earlier: { '2027-01-15': values } });

/** A rule, a case that just sets it off, and a case that just misses. Each is values and a person. */
// prettier-ignore
const EDGES = [
  ['R01', [{ alt: 36 }], [{ alt: 35 }]],
  ['R02', [{ ggt: 43 }, { alcoholUnitsWeek: 15 }], [{ ggt: 43 }, { alcoholUnitsWeek: 14 }]],
  ['R03', [{ alt: 36, hba1c: 42 }], [{ alt: 36, hba1c: 41 }]],
  ['R04', [{ alp: 131 }], [{ alp: 130 }]],
  ['R05', [{ bilirubin: 50, alt: 20, alp: 70 }], [{ bilirubin: 51, alt: 20, alp: 70 }]],
  ['R06', [{ bilirubin: 22, albumin: 34 }], [{ bilirubin: 22, albumin: 35 }]],
  ['R07', [{ total_protein: 76, albumin: 40 }], [{ total_protein: 75, albumin: 40 }]],
  ['R08', [{ hba1c: 47 }], [{ hba1c: 48 }]],
  ['R09', [{ hba1c: 48 }], [{ hba1c: 47 }]],
  ['R10', [{ hba1c: 35, ferritin: 29 }], [{ hba1c: 'clotted', ferritin: 29 }]],
  ['R11', [{ vitamin_d: 24 }], [{ vitamin_d: 25 }]],
  ['R12', [{ vitamin_d: 25 }], [{ vitamin_d: 50 }]],
  ['R13', [{ vitamin_d: 50 }, on('2027-09-30T23:00Z')], [{ vitamin_d: 50 }, on('2027-09-30T22:59Z')]],
  ['R14', [{ vitamin_d: 126 }], [{ vitamin_d: 125 }]],
  ['R15', [{ total_b12: 179 }], [{ total_b12: 180, active_b12: 25 }]],
  ['R16', [{ active_b12: 70 }], [{ active_b12: 70.1, total_b12: 351 }]],
  ['R17', [{ folate: 2.9 }], [{ folate: 3 }]],
  ['R18', [{ folate: 4.5 }], [{ folate: 4.6 }]],
  ['R19', [{ total_cholesterol: 5.1 }], [{ total_cholesterol: 5 }]],
  ['R20', [{ apob: 1.01 }, { age: 40 }], [{ apob: 1.01 }, { age: 39 }]],
  ['R21', [{ total_cholesterol: 7.6 }], [{ total_cholesterol: 7.5 }]],
  ['R22', [{ total_cholesterol: 9, hdl: 1.4 }], [{ total_cholesterol: 9, hdl: 1.5 }]],
  ['R23', [{ triglycerides: 1.8 }], [{ triglycerides: 2.3 }, said({ fasted: null })]],
  ['R24', [{ triglycerides: 4.5 }], [{ triglycerides: 4.4 }]],
  ['R25', [{ triglycerides: 10 }], [{ triglycerides: 9.9 }]],
  ['R26', [{ apoa1: 1.07 }], [{ apoa1: 1.07 }, MAN]],
  ['R27', [{ lpa: 91 }], [{ lpa: 90 }]],
  ['R28', [{ lpa: 201 }], [{ lpa: 200 }]],
  ['R29', [{ tsh: 4.21, ft4: 11.9 }], [{ tsh: 9.99, ft4: 12 }]],
  ['R30', [{ tsh: 9.99 }], [{ tsh: 10 }]],
  ['R31', [{ tsh: '<0.01', ft3: 6.9 }], [{ tsh: '<0.01', ft3: 6.8 }]],
  ['R32', [{ tsh: 0.26 }], [{ tsh: 0.26, ft4: 11.9 }]],
  ['R33', [{ ft4: 22.1 }], [{ ft4: 22.1, tsh: 0.26 }]],
  ['R34', [{ tg_ab: 116 }], [{ tg_ab: 115, tpo_ab: 34 }]],
  ['R35', [{ ft3: 5 }, said({ biotin: true })], [USUAL, said({ biotin: true })]],
  ['R36', [{ testosterone: 7.9 }, MAN], [{ testosterone: 8 }, MAN]],
  ['R37', [{ testosterone: 12 }, MAN], [{ testosterone: 12.1 }, MAN]],
  ['R38', [{ testosterone: 12 }, { ...MAN, ...on('2027-06-15T10:00Z') }], [{ testosterone: 12 }, MAN]],
  ['R39', [{ testosterone: 32.1 }, MAN], [{ testosterone: 32 }, MAN]],
  ['R40', [{ testosterone: 2 }], [{ testosterone: 1.9 }]],
  ['R41', [{ ferritin: 29 }, { age: 49 }], [{ ferritin: 29 }, { age: 50 }]],
  ['R42', [{ ferritin: 29 }, { age: 50 }], [{ ferritin: 29 }, { age: 49 }]],
  ['R43', [{ iron: 9, tibc: 60 }], [{ iron: 9.6, tibc: 60 }]],
  ['R44', [{ ferritin: 201, iron: 23, tibc: 50 }], [{ ferritin: 200, iron: 23, tibc: 50 }]],
  ['R45', [{ ferritin: 200, iron: 23, tibc: 50 }], [{ ferritin: 201, iron: 23, tibc: 50 }]],
  ['R46', [{ ferritin: 99, hs_crp: 5.1 }], [{ ferritin: 99, hs_crp: 5 }]],
  ['R47', [{ creatinine: 91 }, { age: 62 }], [{ creatinine: 89 }, { age: 62 }]],
  ['R48', [{ creatinine: 89 }, { age: 62 }], [{ creatinine: 91 }, { age: 62 }]],
  ['R49', [{ urate: 361 }], [{ urate: 360 }]],
  ['R50', [{ hs_crp: 10 }], [{ hs_crp: 3 }]],
  ['R51', [{ hs_crp: 10.1 }], [{ hs_crp: 10 }]],
  ['R52', [USUAL, { smoking: 'current' }], [USUAL, { smoking: 'former' }]],
  ['R53', [USUAL, { alcoholUnitsWeek: 15 }], [USUAL, { alcoholUnitsWeek: 14 }]],
  ['R54', [USUAL, { ...MAN, alcoholUnitsWeek: 51 }], [USUAL, { ...MAN, alcoholUnitsWeek: 50 }]],
  ['R55', [USUAL, { activity: 'low' }], [USUAL]],
  ['R56', [USUAL, { weightKg: 72.2 }], [USUAL, { weightKg: 72.1 }]],
  ['R57', [USUAL, { weightKg: 53.3 }], [USUAL, { weightKg: 53.4 }]],
  ['R58', [USUAL, said({ pregnant: true })], [USUAL, { ...MAN, ...said({ pregnant: true }) }]],
  ['R59', [{ urea: 2.4 }], [{ urea: 2.5 }]],
  ['R60', [{ ...USUAL, alt: 'haemolysed' }], [USUAL]],
  ['R61', [USUAL], [{ ...USUAL, tsh: '<1' }]],
  ['R62', [{ creatinine: 85 }, said({ pregnant: true })], [{ creatinine: 85 }]],
  ['R63', [{ creatinine: '>150' }], [{ creatinine: 150 }, said({ pregnant: true })]],
  ['R64', [{ iron: 45, tibc: 25 }], [{ iron: 45, tibc: 30 }]],
  ['R65', [USUAL, said({ medicines: 'Atorvastatin' })], [USUAL, said({ medicines: 'None.' })]],
  ['R66', [{ hs_crp: 2 }, said({ recentIllness: true })], [USUAL, said({ recentIllness: true })]],
  ['R67', [{ hba1c: 44 }, after({ hba1c: 40 })], [{ hba1c: 43 }, after({ hba1c: 40 })]],
  ['R68', [{ hba1c: 43 }, after({ hba1c: 42 })], [{ hba1c: 43 }, after({ hba1c: 41 })]],
  ['R69', [{ hba1c: 42 }, after({ hba1c: 46 })], [{ hba1c: 43 }, after({ hba1c: 46 })]],
];

test.each(EDGES)('%s fires on one side of its edge only', (id, inside, outside) => {
  const fires = (given) => idsOf(guidanceFor(...given).advice).includes(id);

  expect([fires(inside), fires(outside)]).toEqual([true, false]);
});

test('every rule has its own id and a tested edge', () => {
  expect(idsOf(RULES).sort()).toEqual(EDGES.map(([id]) => id));
});
