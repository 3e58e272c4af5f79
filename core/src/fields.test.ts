import { expect, test } from 'vitest';
import { z } from 'zod';
import { calendarDate, email, line, optional, paragraph, sixDigitCode } from './fields';

test('an email address is trimmed and lower-cased', () => {
  expect(email.parse('  Sample@Example.COM\n')).toBe('sample@example.com');
});

test.each(['004217', ' 004 217 ', '004-217'])('the code %j keeps its leading zeros', (typed) => {
  expect(sixDigitCode.parse(typed)).toBe('004217');
});

test('a paragraph reads the same with any line ends', () => {
  expect(paragraph(50).parse('one\r\ntwo\rthree\n')).toBe('one\ntwo\nthree');
});

test('a line cannot hold a line break', () => {
  expect(line(50).parse('1 High\r\n  Street')).toBe('1 High Street');
});

test.each(['a\0b', 'a\u001bb', 'a\ud800b'])('the text %j is refused', (text) => {
  expect(paragraph(50).safeParse(text).success).toBe(false);
});

test('accents and emoji are ordinary text', () => {
  expect(line(50).parse('Łucja Ŵyn 🌳')).toBe('Łucja Ŵyn 🌳');
});

test.each([{}, { flat: '  ' }, { flat: null }])('an optional field given as %j is null', (body) => {
  expect(z.object({ flat: optional(line(50)) }).parse(body)).toEqual({ flat: null });
});

test.each(['2027-02-29', '0000-01-01', '07/01/2027'])('%s is not a calendar date', (date) => {
  expect(calendarDate.safeParse(date).success).toBe(false);
});
