import {buildMenuItem, buildMenuSection} from '../../../test/menuFactories';
import {buildItemValues} from './itemForm';

test.each([
  [[true, true], true],
  [[true, false], false],
  [[], false],
])(
  'a new item beside alcohol flags %j starts with the flag %s',
  (flags, expectedFlag) => {
    const items = flags.map(flag => buildMenuItem({contains_alcohol: flag}));

    expect(buildItemValues(buildMenuSection({items})).contains_alcohol).toBe(
      expectedFlag,
    );
  },
);

test('a new size starts with undeclared allergens', () => {
  expect(buildItemValues().sizes).toMatchObject([{allergens: null}]);
});
