import {randomUUID} from 'node:crypto';

/** Calls the API outside the app. Paths are relative to `/api/v1`. */
export class ApiClient {
  constructor(
    private readonly baseUrl: string,
    private readonly accessToken?: string,
  ) {}

  /** Returns the response whatever its status. `body` is JSON or `FormData`. */
  send(method: string, path: string, body?: unknown): Promise<Response> {
    const headers = new Headers({'Idempotency-Key': randomUUID()});
    if (this.accessToken) {
      headers.set('Authorization', `Bearer ${this.accessToken}`);
    }
    const isMultipart = body instanceof FormData;
    if (!isMultipart) {
      headers.set('Content-Type', 'application/json');
    }
    const url = new URL(
      path.replace(/^\/(api\/v1\/)?/, ''),
      `${this.baseUrl}/api/v1/`,
    );
    return fetch(url, {
      method,
      headers,
      body: isMultipart ? body : JSON.stringify(body),
    });
  }

  get = (path: string) => this.sendExpectingSuccess('GET', path);

  post = (path: string, body?: unknown) =>
    this.sendExpectingSuccess('POST', path, body);

  put = (path: string, body?: unknown) =>
    this.sendExpectingSuccess('PUT', path, body);

  patch = (path: string, body?: unknown) =>
    this.sendExpectingSuccess('PATCH', path, body);

  delete = (path: string, body?: unknown) =>
    this.sendExpectingSuccess('DELETE', path, body);

  private async sendExpectingSuccess(
    method: string,
    path: string,
    body?: unknown,
  ) {
    const response = await this.send(method, path, body);
    const text = await response.text();
    if (!response.ok) {
      throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
    }
    return text === '' ? null : JSON.parse(text);
  }
}
