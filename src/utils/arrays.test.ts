import {moveItem} from './arrays';

test.each([
  [0, 1, ['b', 'a', 'c']],
  [2, 0, ['c', 'a', 'b']],
])('moveItem moves index %p to index %p', (fromIndex, toIndex, expected) => {
  expect(moveItem(['a', 'b', 'c'], fromIndex, toIndex)).toEqual(expected);
});
