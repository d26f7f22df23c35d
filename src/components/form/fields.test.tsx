import {fireEvent, screen, userEvent} from '@testing-library/react-native';
import {z} from 'zod';
import {renderWithProviders} from '../../../test/renderWithProviders';
import {Button} from '../Button';
import {DateTimeField} from './DateTimeField';
import {MultiChipSelectField} from './MultiChipSelectField';
import {PriceField} from './PriceField';
import {TextField} from './TextField';
import {useZodForm} from './useZodForm';

const schema = z.object({
  name: z.string().trim().min(1),
  price: z.number().nullable(),
  tags: z.array(z.string()),
  startsAt: z.string(),
});
const defaultValues = {
  name: 'Latte',
  price: 5500,
  tags: ['vegan'],
  startsAt: '2027-01-12T17:30:00.000Z',
};
const tagOptions = [
  {value: 'vegan', label: 'Vegan'},
  {value: 'spicy', label: 'Spicy'},
];

function ItemForm({onSave}) {
  const {control, handleSubmit, reset} = useZodForm(schema, defaultValues);
  return (
    <>
      <TextField control={control} name="name" label="Name" />
      <PriceField control={control} name="price" label="Price" isOptional />
      <MultiChipSelectField
        control={control}
        name="tags"
        label="Tags"
        options={tagOptions}
      />
      <DateTimeField
        control={control}
        name="startsAt"
        label="Start"
        timeZone="Europe/Istanbul"
      />
      <Button label="Reset" onPress={() => reset()} />
      <Button label="Save" onPress={handleSubmit(values => onSave(values))} />
    </>
  );
}

async function renderForm() {
  const onSave = jest.fn();
  await renderWithProviders(<ItemForm onSave={onSave} />);
  return onSave;
}

function pressButton(name) {
  return userEvent.press(screen.getByRole('button', {name}));
}

test('a blank required field shows its error', async () => {
  await renderForm();

  await fireEvent.changeText(screen.getByLabelText('Name'), ' ');
  await pressButton('Save');

  expect(await screen.findByText('Fill in this field.')).toBeOnTheScreen();
});

test.each([
  ['1.250,50', 125050],
  ['', null],
])('the typed price %p is submitted as %p', async (text, price) => {
  const onSave = await renderForm();

  await fireEvent.changeText(screen.getByLabelText('Price'), text);
  await pressButton('Save');

  expect(onSave).toHaveBeenCalledWith({...defaultValues, price});
});

test('an unparsable optional price is refused and its text is kept', async () => {
  const onSave = await renderForm();

  await fireEvent.changeText(screen.getByLabelText('Price'), '1,2,3');
  await pressButton('Save');

  expect(await screen.findByText(/Enter a price/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Price')).toHaveDisplayValue('1,2,3');
  expect(onSave).not.toHaveBeenCalled();
});

test('resetting the form replaces the typed price', async () => {
  await renderForm();

  await fireEvent.changeText(screen.getByLabelText('Price'), '60');
  await pressButton('Reset');

  expect(screen.getByLabelText('Price')).toHaveDisplayValue('55');
});

test('chips toggle their values', async () => {
  const onSave = await renderForm();

  await userEvent.press(screen.getByRole('checkbox', {name: 'Spicy'}));
  await userEvent.press(screen.getByRole('checkbox', {name: 'Vegan'}));
  await pressButton('Save');

  expect(onSave).toHaveBeenCalledWith({...defaultValues, tags: ['spicy']});
});

test("a picked time is read in the city's time zone", async () => {
  const onSave = await renderForm();

  await pressButton('Start, time: 20:30');
  await fireEvent(
    screen.getByTestId('date-picker'),
    'confirm',
    new Date(2000, 0, 10, 1, 15),
  );
  await pressButton('Save');

  expect(onSave).toHaveBeenCalledWith({
    ...defaultValues,
    startsAt: '2027-01-11T22:15:00.000Z',
  });
});
