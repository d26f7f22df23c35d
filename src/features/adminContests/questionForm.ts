import {z} from 'zod';
import type {Question} from '../../api/adminContests';
import {i18n} from '../../i18n/i18n';
import {OPTION_LETTERS} from '../../utils/contestSeasons';
import {convertToUpperCase} from '../../utils/text';

const MIN_OPTION_COUNT = 2;

/** The form always has four option fields. Blank ones are dropped from the question. */
export const questionSchema = z
  .object({
    text: z.string().trim().min(1).max(200),
    options: z.array(z.string().trim().max(80)),
    correctIndex: z.number().nullable(),
  })
  .superRefine(({options, correctIndex}, context) => {
    const addIssue = (path: (string | number)[], message: string) =>
      context.addIssue({code: 'custom', path, message});
    options.forEach((option, index) => {
      if (option === '' && index < MIN_OPTION_COUNT) {
        addIssue(['options', index], i18n.t('validation.required'));
      } else if (
        option !== '' &&
        options.slice(0, index).some(other => isSameOption(other, option))
      ) {
        addIssue(
          ['options', index],
          i18n.t('adminContests:questions.duplicate'),
        );
      }
    });
    if (correctIndex === null || !options[correctIndex]) {
      addIssue(
        ['correctIndex'],
        i18n.t('adminContests:questions.blankCorrect'),
      );
    }
  })
  .transform(({text, options, correctIndex}): Question => ({
    text,
    options: options.filter(Boolean),
    correct_index: options.slice(0, correctIndex ?? 0).filter(Boolean).length,
  }));

function isSameOption(first: string, second: string): boolean {
  return convertToUpperCase(first, 'tr') === convertToUpperCase(second, 'tr');
}

export function buildQuestionValues(
  question: Question | undefined,
): z.input<typeof questionSchema> {
  return {
    text: question?.text ?? '',
    options: OPTION_LETTERS.map(
      (_letter, index) => question?.options[index] ?? '',
    ),
    correctIndex: question?.correct_index ?? null,
  };
}
