import {repricingSchema} from './repricingForm';

function parseRule(percentText: string, direction = 'increase') {
  return repricingSchema.safeParse({
    direction,
    percentText,
    step_kurus: 500,
    section_ids: ['drinks'],
    include_combos: false,
  });
}

test.each([
  ['15', 15],
  ['%15', 15],
  ['7,5', 7.5],
  [' 7.5% ', 7.5],
])('reads %p as %p percent', (text, expected) => {
  expect(parseRule(text).data?.percent).toBe(expected);
});

test('a reduction is sent as a negative percentage', () => {
  expect(parseRule('10', 'decrease').data?.percent).toBe(-10);
});

test.each([
  ['', 'increase'],
  ['0', 'increase'],
  ['1.250', 'increase'],
  ['100', 'decrease'],
])('refuses %p for direction %s', (text, direction) => {
  expect(parseRule(text, direction).error?.issues[0]?.path).toEqual([
    'percentText',
  ]);
});
