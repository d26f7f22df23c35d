import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {screen, userEvent} from '@testing-library/react-native';
import {renderWithProviders} from '../../../test/renderWithProviders';
import {Button} from '../Button';
import {Screen} from '../Screen';
import {useDiscardGuard} from './useDiscardGuard';

const Stack = createNativeStackNavigator();

function ListScreen({navigation}) {
  return <Button label="Edit" onPress={() => navigation.navigate('Editor')} />;
}

function EditorScreen({navigation}) {
  const {allowLeave} = useDiscardGuard(true);

  function handleSave() {
    allowLeave();
    navigation.goBack();
  }

  return (
    <Screen title="Editor">
      <Button label="Save" onPress={handleSave} />
    </Screen>
  );
}

async function pressButton(name) {
  await userEvent.press(await screen.findByRole('button', {name}));
}

beforeEach(async () => {
  await renderWithProviders(
    <Stack.Navigator screenOptions={{headerShown: false}}>
      <Stack.Screen name="List" component={ListScreen} />
      <Stack.Screen name="Editor" component={EditorScreen} />
    </Stack.Navigator>,
  );
  await pressButton('Edit');
});

test('declining to discard keeps the screen', async () => {
  await pressButton('Back');
  await pressButton('Keep editing');

  expect(screen.getByText('Editor')).toBeOnTheScreen();
});

test('confirming the discard leaves the screen', async () => {
  await pressButton('Back');
  await pressButton('Discard');

  expect(screen.queryByText('Editor')).toBeNull();
});

test('allowLeave skips the dialog', async () => {
  await pressButton('Save');

  expect(screen.queryByText('Editor')).toBeNull();
});
