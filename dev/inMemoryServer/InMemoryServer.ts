import {AxiosError, type AxiosAdapter} from 'axios';

import type {HttpMethod} from '../../src/api/client';
import {AccountStore} from './accounts';
import {cityHandlers} from './cityHandlers';
import {ErrorResponse, type Handler, type ReceivedRequest} from './handlers';
import {LoyaltyStore} from './loyalty';

interface Reply {
  status: number;
  data: unknown;
}

/** Serves the API to Jest as an axios adapter, without a network. */
export class InMemoryServer {
  readonly accounts = new AccountStore();
  readonly loyalty = new LoyaltyStore();
  /** Every request that arrived, including replays. */
  readonly requests: ReceivedRequest[] = [];
  isReachable = true;
  /** Selects requests that are handled but whose response is lost. */
  shouldDropResponse: (request: ReceivedRequest) => boolean = () => false;

  private handlers: Handler[] = [
    ...this.accounts.handlers,
    ...this.loyalty.handlers,
    ...cityHandlers,
  ];
  private readonly repliesByIdempotencyKey = new Map<string, Reply>();

  /** Adds routes. They take precedence over earlier ones. */
  addHandlers(...handlers: Handler[]): void {
    this.handlers = [...handlers, ...this.handlers];
  }

  getRequests(method: HttpMethod, path: string): ReceivedRequest[] {
    return this.requests.filter(
      request => request.method === method && request.path === path,
    );
  }

  readonly adapter: AxiosAdapter = async config => {
    const networkError = new AxiosError(
      'Network Error',
      AxiosError.ERR_NETWORK,
      config,
    );
    if (!this.isReachable) {
      throw networkError;
    }
    const token = String(config.headers.Authorization).replace('Bearer ', '');
    const request: ReceivedRequest = {
      method: config.method as HttpMethod,
      path: new URL(config.url ?? '').pathname,
      query: config.params ?? {},
      body:
        typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
      idempotencyKey: config.headers['Idempotency-Key'],
      accountId: this.accounts.accessTokens.get(token) ?? null,
    };
    this.requests.push(request);

    const {status, data} = await this.getReply(request);
    if (this.shouldDropResponse(request)) {
      throw networkError;
    }
    const response = {
      status,
      statusText: '',
      headers: {},
      config,
      data: data === undefined ? '' : JSON.stringify(data),
    };
    if (status >= 400) {
      throw new AxiosError(`HTTP ${status}`, undefined, config, null, response);
    }
    return response;
  };

  private async getReply(request: ReceivedRequest): Promise<Reply> {
    const replayKey = `${request.accountId}:${request.idempotencyKey}`;
    const storedReply = this.repliesByIdempotencyKey.get(replayKey);
    if (storedReply) {
      return storedReply;
    }
    try {
      const reply = {status: 200, data: await this.runHandler(request)};
      if (request.idempotencyKey) {
        this.repliesByIdempotencyKey.set(replayKey, reply);
      }
      return reply;
    } catch (error) {
      if (error instanceof ErrorResponse) {
        return {status: error.status, data: error.body};
      }
      throw error;
    }
  }

  private runHandler(request: ReceivedRequest): unknown {
    for (const {method, pathPattern, respond} of this.handlers) {
      const match = method === request.method && pathPattern.exec(request.path);
      if (match) {
        return respond({...request, pathParameters: {...match.groups}});
      }
    }
    throw new ErrorResponse(404, 'not_found');
  }
}
