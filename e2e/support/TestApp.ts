import {
  expect,
  type FileChooser,
  type Locator,
  type Page,
} from '@playwright/test';
import jsQR from 'jsqr';

import type {DeviceLog, DeviceSettings} from '../../dev/device/types';
import type {PushMessage} from '../../src/platform/types';

/** The app on one simulated phone. Find its controls through `page`. */
export class TestApp {
  constructor(readonly page: Page) {}

  /** Kills the app and launches it at `path`. Storage and settings survive. */
  async restart(path = '/'): Promise<void> {
    await this.page.goto(path);
    await this.page.waitForFunction(() => 'previewDevice' in window);
  }

  /** Opens a link while the app is running. */
  openLink(path: string): Promise<void> {
    return this.page.evaluate(
      link => window.previewDevice.openLink(link),
      path,
    );
  }

  /** Presses Android's back button. */
  pressBack(): Promise<void> {
    return this.page.evaluate(() => window.previewDevice.pressBack());
  }

  /** Waits for an active scanner, then shows it a QR code that holds `value`. */
  async scanCode(value: string): Promise<void> {
    await this.page.waitForFunction(
      code => window.previewDevice.scanCode(code),
      value,
    );
  }

  /** Decodes the QR code that the screen shows. */
  async readQrCode(): Promise<string> {
    const {default: sharp} = await import('sharp');
    let value = '';
    await expect(async () => {
      const {data, info} = await sharp(await this.page.screenshot())
        .ensureAlpha()
        .raw()
        .toBuffer({resolveWithObject: true});
      value =
        jsQR(new Uint8ClampedArray(data), info.width, info.height)?.data ?? '';
      expect(value, 'the QR code on the screen').not.toBe('');
    }).toPass({timeout: 20_000});
    return value;
  }

  updateDevice(changes: Partial<DeviceSettings>): Promise<void> {
    return this.page.evaluate(
      settings => window.previewDevice.updateSettings(settings),
      changes,
    );
  }

  /** Cuts API requests and the socket. `restart` still works. */
  goOffline(): Promise<void> {
    return this.updateDevice({isOnline: false});
  }

  goOnline(): Promise<void> {
    return this.updateDevice({isOnline: true});
  }

  /** Assert on the result with `expect.poll`. */
  readDeviceLog<Key extends keyof DeviceLog>(
    key: Key,
  ): Promise<DeviceLog[Key]> {
    return this.page
      .evaluate(() => window.previewDevice.log)
      .then(log => log[key]);
  }

  receivePushMessage(message: PushMessage): Promise<void> {
    return this.page.evaluate(
      value => window.previewDevice.receivePushMessage(value),
      message,
    );
  }

  openNotification(message: PushMessage): Promise<void> {
    return this.page.evaluate(
      value => window.previewDevice.openNotification(value),
      message,
    );
  }

  /** Presses `trigger` and answers the image or document picker with `files`. */
  async pickFiles(
    trigger: Locator,
    files: Parameters<FileChooser['setFiles']>[0],
  ): Promise<void> {
    const [fileChooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      trigger.click(),
    ]);
    await fileChooser.setFiles(files);
  }

  /** Presses `trigger` and answers the date picker with `YYYY-MM-DD` or `HH:mm`. */
  async pickDate(trigger: Locator, value: string): Promise<void> {
    await trigger.click();
    const form = this.page.getByTestId('date-picker');
    await form.locator('input').fill(value);
    await form.locator('[type=submit]').click();
  }
}
