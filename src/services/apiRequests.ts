import {ApiError, hasErrorStatus} from './ApiError';
import {sendHttpRequest, type HttpRequest} from './httpClient';
import {getAccessToken, getAccountId, replaceAccessToken} from './session';

/**
 * Sends `request` as `accountId`, and once more with a new token after a 401.
 * It is never sent with the token of an account that signed in meanwhile.
 */
export async function sendApiRequest<Result>(
  request: HttpRequest,
  accountId: string | null = getAccountId(),
): Promise<Result> {
  const sendWithToken = (token: string | undefined) => {
    if (token && getAccountId() !== accountId) {
      throw new ApiError({
        status: 401,
        code: 'not_authenticated',
        message: `The account changed before ${request.url} was sent.`,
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
