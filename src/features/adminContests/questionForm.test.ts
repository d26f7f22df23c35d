import {questionSchema} from './questionForm';

function parseQuestion(options: string[], correctIndex: number | null) {
  return questionSchema.safeParse({text: 'Hangisi?', options, correctIndex});
}

test('dropping a blank option keeps the correct answer', () => {
  expect(parseQuestion(['Porsuk', 'Meriç', '', 'Gediz'], 3).data).toMatchObject(
    {
      options: ['Porsuk', 'Meriç', 'Gediz'],
      correct_index: 2,
    },
  );
});

test.each([
  [['Porsuk', '', '', ''], 0, ['options', 1]],
  [['Işık', 'ışık', '', ''], 0, ['options', 1]],
  [['Porsuk', 'Meriç', '', ''], 2, ['correctIndex']],
  [['Porsuk', 'Meriç', '', ''], null, ['correctIndex']],
])(
  'options %j with the answer %s fail at %j',
  (options, correctIndex, expectedPath) => {
    expect(parseQuestion(options, correctIndex).error?.issues[0]?.path).toEqual(
      expectedPath,
    );
  },
);
