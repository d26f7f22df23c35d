import type {Schemas} from '../../src/api/client';
import {createId} from '../../src/utils/ids';
import {
  ErrorResponse,
  handle,
  requireAccountId,
  type Handler,
} from './handlers';

type Account = Schemas['Account'];

const ACCESS_TOKEN_LIFETIME_SECONDS = 900;
const MAX_ATTEMPT_COUNT = 5;

/** Accounts, sign-in codes and tokens, with the routes that use them. */
export class AccountStore {
  readonly accountsById = new Map<string, Account>();
  readonly codesByEmail = new Map<
    string,
    {code: string; attemptCount: number}
  >();
  /** Account IDs by token. Clear a map to expire its tokens. */
  readonly accessTokens = new Map<string, string>();
  readonly refreshTokens = new Map<string, string>();

  getOrCreateAccount(email: string, details: Partial<Account> = {}): Account {
    const account = [...this.accountsById.values()].find(
      candidate => candidate.email === email,
    ) ?? {
      id: createId(),
      email,
      display_name: '',
      role: 'member',
      language: 'en',
      interests: [],
      notify_email: false,
      weekly_digest: false,
      contest_notify: false,
      created_at: '2027-01-01T09:00:00Z',
      ...details,
    };
    this.accountsById.set(account.id, account);
    return account;
  }

  issueTokens(accountId: string): Schemas['Tokens'] {
    const tokens = {
      access_token: createId(),
      refresh_token: createId(),
      expires_in_seconds: ACCESS_TOKEN_LIFETIME_SECONDS,
    };
    this.accessTokens.set(tokens.access_token, accountId);
    this.refreshTokens.set(tokens.refresh_token, accountId);
    return tokens;
  }

  private consumeCode(email: string, code: string) {
    const sentCode = this.codesByEmail.get(email);
    if (!sentCode) {
      throw new ErrorResponse(400, 'code_expired');
    }
    const remainingCount = MAX_ATTEMPT_COUNT - sentCode.attemptCount - 1;
    sentCode.attemptCount += 1;
    if (remainingCount >= 0 && sentCode.code === code) {
      this.codesByEmail.delete(email);
      return;
    }
    throw remainingCount > 0
      ? new ErrorResponse(400, 'code_incorrect', {
          remaining_attempt_count: remainingCount,
        })
      : new ErrorResponse(400, 'too_many_attempts');
  }

  readonly handlers: Handler[] = [
    handle('post', '/api/v1/auth/request-code', ({body}) => {
      const code = Math.random().toFixed(6).slice(2);
      this.codesByEmail.set(body.email, {code, attemptCount: 0});
    }),
    handle('post', '/api/v1/auth/verify-code', ({body}) => {
      this.consumeCode(body.email, body.code);
      const account = this.getOrCreateAccount(body.email);
      return {account, tokens: this.issueTokens(account.id)};
    }),
    handle('post', '/api/v1/auth/refresh', ({body}) => {
      const accountId = this.refreshTokens.get(body.refresh_token);
      if (!accountId) {
        throw new ErrorResponse(401, 'session_expired');
      }
      return this.issueTokens(accountId);
    }),
    handle('post', '/api/v1/auth/sign-out', ({body}) => {
      this.refreshTokens.delete(body.refresh_token);
    }),
    handle('get', '/api/v1/me', request =>
      this.accountsById.get(requireAccountId(request))!,
    ),
    handle('patch', '/api/v1/me', request =>
      Object.assign(
        this.accountsById.get(requireAccountId(request))!,
        request.body,
      ),
    ),
  ];
}
