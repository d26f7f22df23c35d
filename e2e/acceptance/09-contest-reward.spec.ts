import {expect, test} from '../support/fixtures';
import {answerQuiz, CORRECT_ANSWERS} from '../support/loyalty';

test('five correct answers show a reward code, and a second submit is blocked', async ({
  openApp,
}) => {
  const {page} = await openApp({path: '/contest', account: 'member'});
  const secondPhone = await openApp({path: '/contest', account: 'member'});
  await answerQuiz(secondPhone.page, CORRECT_ANSWERS);
  await answerQuiz(page, CORRECT_ANSWERS);

  await page.getByRole('button', {name: 'Send my answers'}).click();

  await expect(page.getByTestId('voucher-code')).toHaveText(/^\w{5} \w{5}$/);
  await expect(page.getByRole('button', {name: 'Start the quiz'})).toBeHidden();

  await secondPhone.page.getByRole('button', {name: 'Send my answers'}).click();

  await expect(
    secondPhone.page.getByText('has already entered this season'),
  ).toBeVisible();
});
