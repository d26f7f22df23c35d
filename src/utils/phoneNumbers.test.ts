import {formatPhoneNumber, parsePhoneNumber} from './phoneNumbers';

it.each([
  ['0532 123 45 67', '+905321234567'],
  ['+90 0532 123 45 67', '+905321234567'],
  ['(532) 123-45-67', '+905321234567'],
  ['\u202a+90 532 123 45 67\u202c', '+905321234567'],
  ['444 1 234', '+904441234'],
  ['+49 30 901820', '+4930901820'],
  ['0532 123 45', null],
  ['+90 532 123 45', null],
  ['telefon yok', null],
])('parses %s as %s', (text, expectedNumber) => {
  expect(parsePhoneNumber(text)).toBe(expectedNumber);
});

it.each([
  ['+905321234567', '0532 123 45 67'],
  ['+904441234', '444 1234'],
  ['+4930901820', '+4930901820'],
])('formats %s as %s', (number, expectedText) => {
  expect(formatPhoneNumber(number)).toBe(expectedText);
});
