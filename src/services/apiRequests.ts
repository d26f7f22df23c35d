import {ApiError, hasErrorStatus} from './ApiError';
import {sendHttpRequest, type HttpRequest} from './httpClient';
import {
  getAccessToken,
  getAccountId,
  getAuthenticatedAccountId,
  replaceAccessToken,
} from './session';

/**
 * Sends `request` as `accountId`, and once more with a new token after a 401.
 * Once that account's session has ended, it is not sent at all: neither as the
 * next account, nor as a guest, whose response would replace the member's data.
 */
export async function sendApiRequest<Result>(
  request: HttpRequest,
  accountId: string | null = getAccountId(),
): Promise<Result> {
  const sendWithToken = (token: string | undefined) => {
    if (accountId && getAuthenticatedAccountId() !== accountId) {
      throw new ApiError({
        status: 401,
        code: 'not_authenticated',
        message: `The session ended before ${request.url} was sent.`,
      });
    }
    return sendHttpRequest<Result>(request, token);
  };

  const accessToken = accountId ? await getAccessToken() : undefined;
  try {
    return await sendWithToken(accessToken);
  } catch (error) {
    if (
      accessToken &&
      hasErrorStatus(error, 401) &&
      getAccountId() === accountId
    ) {
      return sendWithToken(await replaceAccessToken(accessToken));
    }
    throw error;
  }
}
