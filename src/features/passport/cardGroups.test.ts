import {groupCards} from './cardGroups';

const activeCard = {id: 'active', status: 'active'};
const fullCard = {id: 'full', status: 'full'};

test('an older full card is a reward row only', () => {
  expect(groupCards([activeCard, fullCard])).toEqual({
    tileCards: [activeCard],
    rowCards: [fullCard],
  });
});

test('the most recently stamped card stays a tile when it is full', () => {
  expect(groupCards([fullCard, activeCard])).toEqual({
    tileCards: [fullCard, activeCard],
    rowCards: [],
  });
});
