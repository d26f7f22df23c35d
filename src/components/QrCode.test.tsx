import {render, screen} from '@testing-library/react-native';
import QRCodeSvg from 'react-native-qrcode-svg';
import {ThemeProvider} from '../theme/ThemeProvider';
import {QrCode} from './QrCode';

jest.mock('react-native-qrcode-svg', () => ({
  __esModule: true,
  default: jest.fn(() => null),
}));

/** Returns the props of the symbol inside a square of 290 points. */
async function renderSymbol(scheme: 'light' | 'dark') {
  await render(
    <ThemeProvider scheme={scheme}>
      <QrCode value="DAMGA" label="Code" size={290} />
    </ThemeProvider>,
  );
  return jest.mocked(QRCodeSvg).mock.lastCall?.[0];
}

test.each(['light', 'dark'] as const)(
  'a QR code is black on white in the %s theme',
  async scheme => {
    const symbol = await renderSymbol(scheme);

    expect(symbol).toMatchObject({
      color: '#000000',
      backgroundColor: '#FFFFFF',
    });
    expect(screen.getByRole('img')).toHaveStyle({backgroundColor: '#FFFFFF'});
  },
);

test('a symbol of 21 modules leaves a margin of 4 modules on each side', async () => {
  const symbol = await renderSymbol('light');

  expect(symbol?.size).toBe(210);
  expect(screen.getByRole('img')).toHaveStyle({width: 290, height: 290});
});
