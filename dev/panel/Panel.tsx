import {isAxiosError} from 'axios';
import {useEffect, useRef, useState} from 'react';

import {
  DEMO_TABLE_CODE,
  LAUNCH_STORAGE_KEY,
  TEST_LOGINS,
} from '../device/defaults';
import {getSettings} from '../device/settings';
import type {
  DeviceControls,
  DeviceSettings,
  LaunchOptions,
} from '../device/types';
import {ActivitySection} from './ActivitySection';
import {CommandForm} from './CommandForm';
import {MailboxSection} from './MailboxSection';
import {SettingsSection} from './SettingsSection';
import {createSession} from './signIn';
import {TillSection} from './TillSection';

function describeError(error: unknown): string {
  if (isAxiosError(error) && error.response?.data?.code) {
    return `The server refused: ${error.response.data.code}`;
  }
  return error instanceof Error ? error.message : String(error);
}

export function Panel() {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [settings, setSettings] = useState(getSettings);
  const [errorMessage, setErrorMessage] = useState('');

  // The app changes settings too, by requesting a permission.
  useEffect(() => {
    const refreshSettings = () => setSettings(getSettings());
    window.addEventListener('storage', refreshSettings);
    return () => window.removeEventListener('storage', refreshSettings);
  }, []);

  function getDevice(): DeviceControls {
    const device = frameRef.current?.contentWindow?.previewDevice;
    if (!device) {
      throw new Error('The app has not started yet.');
    }
    return device;
  }

  function restartApp() {
    frameRef.current?.contentWindow?.location.replace('/');
  }

  async function runCommand(command: () => unknown) {
    setErrorMessage('');
    try {
      await command();
    } catch (error) {
      setErrorMessage(describeError(error));
    }
  }

  async function signInAs(email: string) {
    const launchOptions: LaunchOptions = {
      signIn: await createSession(email),
      isOnboardingComplete: true,
    };
    localStorage.setItem(LAUNCH_STORAGE_KEY, JSON.stringify(launchOptions));
    restartApp();
  }

  function changeSettings(changes: Partial<DeviceSettings>) {
    getDevice().updateSettings(changes);
    setSettings(getSettings());
    // A phone restarts an app when these change.
    if (changes.language || changes.fontScale || changes.permissions) {
      frameRef.current?.contentWindow?.location.reload();
    }
  }

  function scanCode(value: string) {
    if (!getDevice().scanCode(value)) {
      throw new Error('Open a scanner in the app first.');
    }
  }

  function firePushMessage(title: string) {
    getDevice().receivePushMessage({
      id: crypto.randomUUID(),
      title,
      body: 'Sent from the preview panel.',
      path: '/inbox',
    });
  }

  function reinstallApp() {
    localStorage.clear();
    setSettings(getSettings());
    restartApp();
  }

  return (
    <main>
      <iframe
        ref={frameRef}
        title="Damga"
        src={location.pathname + location.search}
      />
      <aside>
        <h1>Damga preview</h1>
        {errorMessage && <p role="alert">{errorMessage}</p>}
        <section>
          <h2>Test logins</h2>
          <div className="grid">
            {Object.entries(TEST_LOGINS).map(([role, email]) => (
              <button
                key={role}
                title={email}
                onClick={() => runCommand(() => signInAs(email))}>
                {role}
              </button>
            ))}
          </div>
        </section>
        <TillSection runCommand={runCommand} scanCode={scanCode} />
        <section>
          <h2>Actions</h2>
          <CommandForm
            label="QR code content"
            actionLabel="Scan"
            defaultValue={`${window.previewApiBaseUrl}/t/${DEMO_TABLE_CODE}`}
            onSubmit={value => runCommand(() => scanCode(value))}
          />
          <CommandForm
            label="Link path"
            actionLabel="Open"
            defaultValue={`/t/${DEMO_TABLE_CODE}`}
            onSubmit={path => runCommand(() => getDevice().openLink(path))}
          />
          <CommandForm
            label="Push message"
            actionLabel="Fire"
            defaultValue="A new contest season has started"
            onSubmit={title => runCommand(() => firePushMessage(title))}
          />
          <div className="grid">
            <button onClick={() => runCommand(() => getDevice().pressBack())}>
              Back
            </button>
            <button onClick={restartApp}>Restart</button>
            <button onClick={reinstallApp}>Reinstall</button>
          </div>
        </section>
        <SettingsSection
          settings={settings}
          onChange={changes => runCommand(() => changeSettings(changes))}
        />
        <MailboxSection />
        <ActivitySection getDevice={getDevice} />
      </aside>
    </main>
  );
}
