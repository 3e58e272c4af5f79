import { HEIGHT, readMeasure, toMeasure, WEIGHT } from '@/utils/measures';

const metric = (scale, main) => readMeasure(scale, { system: 'metric', main, rest: '' });
const imperial = (scale, main, rest) => readMeasure(scale, { system: 'imperial', main, rest });

test.each(['168', ' 168 CM ', '168.', '1.68', '1,68 m', '1m68'])(
  'a height of "%s" is 168 cm',
  (typed) => {
    expect(metric(HEIGHT, typed).value).toBe(168);
  },
);

test.each(['64.5', '64,5', '64.5kg', '64½ kilos'])('a weight of "%s" is 64.5 kg', (typed) => {
  expect(metric(WEIGHT, typed).value).toBe(64.5);
});

test.each([
  ['5', '10'],
  ['5 ft', '10 in'],
  [`5'10"`, ''],
  ['5’ 10”', ''],
  ['5 10', ''],
  ['', '70'],
])('"%s" feet and "%s" inches is 177.8 cm', (feet, inches) => {
  expect(imperial(HEIGHT, feet, inches).value).toBe(177.8);
});

test.each([
  ['11', ''],
  ['11', '0'],
  ['11st 0lb', ''],
  ['', '154 lbs'],
])('"%s" stone and "%s" pounds is 69.9 kg', (stone, pounds) => {
  expect(imperial(WEIGHT, stone, pounds).value).toBe(69.9);
});

test.each(['', 'heavy', '-64', '1e2', '140 lb', '6 4'])(
  '"%s" is not read as kilograms',
  (typed) => {
    expect(metric(WEIGHT, typed).value).toBeNaN();
  },
);

test('pounds typed in both boxes are not added together', () => {
  expect(imperial(WEIGHT, '11 4', '4').value).toBeNaN();
});

test('a fraction of a stone is queried, as it may mean pounds', () => {
  expect(imperial(WEIGHT, '11.4', '').fault).toMatch(/whole stone/);
});

test('a stone or more of pounds on top of the stone is queried', () => {
  expect(imperial(WEIGHT, '11', '154').fault).toMatch(/14 pounds in a stone/);
});

test('a height just under six feet is shown as 6 ft 0, not 5 ft 12', () => {
  expect(toMeasure(HEIGHT, 'imperial', 182.5)).toMatchObject({ main: '6', rest: '0' });
});
