import {spawnSync} from 'node:child_process';

import {expect} from '@playwright/test';

import {TEST_LOGINS} from '../../dev/device/defaults';
import type {SignIn} from '../../dev/device/types';
import {fetchMailbox, findSignInCode, type Email} from '../../dev/mailbox';
import {PYTHON_PATH, SERVER_DIRECTORY} from '../../scripts/paths';
import {ApiClient} from './ApiClient';
import type {DjangoProcess} from './djangoProcess';

/** A demo login, or any address: an unknown one becomes a new member. */
export type Account = keyof typeof TEST_LOGINS | (string & {});

function getEmailAddress(account: Account): string {
  const addresses: Record<string, string> = TEST_LOGINS;
  return addresses[account] ?? account;
}

/** One test's Django server. */
export class TestServer {
  readonly baseUrl: string;
  /** Calls the API as a guest. */
  readonly api: ApiClient;

  constructor(private readonly django: DjangoProcess) {
    this.baseUrl = django.baseUrl;
    this.api = new ApiClient(django.baseUrl);
  }

  async createSession(account: Account): Promise<SignIn> {
    const response = await fetch(`${this.baseUrl}/dev/sessions`, {
      method: 'POST',
      headers: {'Content-Type': 'application/json'},
      body: JSON.stringify({email: getEmailAddress(account)}),
    });
    if (!response.ok) {
      throw new Error(
        `/dev/sessions returned ${response.status} for ${account}.`,
      );
    }
    return response.json();
  }

  async signIn(account: Account): Promise<ApiClient> {
    const {tokens} = await this.createSession(account);
    return new ApiClient(this.baseUrl, tokens.access_token);
  }

  /** Returns the emails to `account`, newest first. */
  readMail(account: Account): Promise<Email[]> {
    return fetchMailbox(this.baseUrl, getEmailAddress(account));
  }

  /** Waits for a sign-in email to `account` and returns the newest code. */
  async readSignInCode(account: Account): Promise<string> {
    let code = '';
    await expect(async () => {
      code = findSignInCode(await this.readMail(account)) ?? '';
      expect(code, `the sign-in code of ${account}`).not.toBe('');
    }).toPass({timeout: 20_000});
    return code;
  }

  /** Runs `manage.py` on this test's data and returns its output. */
  runCommand(...commandArguments: string[]): string {
    const {status, stdout, stderr} = spawnSync(
      PYTHON_PATH,
      ['manage.py', ...commandArguments],
      {cwd: SERVER_DIRECTORY, env: this.django.environment, encoding: 'utf8'},
    );
    if (status !== 0) {
      throw new Error(`manage.py ${commandArguments[0]} failed:\n${stderr}`);
    }
    return stdout;
  }
}
