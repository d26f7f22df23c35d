import type {
  ApiPath,
  HttpMethod,
  RequestBody,
  ResponseBody,
  Schemas,
} from '../../src/api/client';

export interface ReceivedRequest<Body = unknown> {
  method: HttpMethod;
  path: string;
  query: Record<string, unknown>;
  body: Body;
  idempotencyKey: string | undefined;
  /** `null` without a valid access token. */
  accountId: string | null;
}

type HandledRequest<Body> = ReceivedRequest<Body> & {
  pathParameters: Record<string, string>;
};

export interface Handler {
  method: HttpMethod;
  pathPattern: RegExp;
  respond: (request: HandledRequest<unknown>) => unknown;
}

/** Throw it from a handler to answer with the API's error shape. */
export class ErrorResponse extends Error {
  readonly status: number;
  readonly body: Schemas['ErrorBody'];

  constructor(status: number, code: string, params = {}) {
    super(code);
    this.status = status;
    this.body = {code, message: code, params, fields: []};
  }
}

/** Declares a route whose bodies are checked against the generated schema. */
export function handle<Method extends HttpMethod, Path extends ApiPath<Method>>(
  method: Method,
  path: Path,
  respond: (
    request: HandledRequest<RequestBody<Method, Path>>,
  ) => ResponseBody<Method, Path> | Promise<ResponseBody<Method, Path>>,
): Handler {
  return {
    method,
    pathPattern: new RegExp(`^${path.replace(/{(\w+)}/g, '(?<$1>[^/]+)')}$`),
    respond: respond as Handler['respond'],
  };
}

export function requireAccountId({accountId}: ReceivedRequest): string {
  if (accountId === null) {
    throw new ErrorResponse(401, 'not_authenticated');
  }
  return accountId;
}
