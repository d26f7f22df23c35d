import {sendApiRequest} from '../services/apiRequests';
import type {HttpRequest} from '../services/httpClient';
import type {SerializedRequest} from '../store/writeQueueSlice';
import type {components, paths} from './schema.generated';

export type Schemas = components['schemas'];
export type HttpMethod = SerializedRequest['method'];

/** The paths that support `Method`. */
export type ApiPath<Method extends HttpMethod> = {
  [Path in keyof paths]: paths[Path][Method] extends {responses: object}
    ? Path
    : never;
}[keyof paths];

type Operation<
  Method extends HttpMethod,
  Path extends keyof paths,
> = paths[Path][Method];

type ContentOf<Message> = Message extends {content: infer Content}
  ? Content extends {'application/json': infer Json}
    ? Json
    : FormData
  : void;

export type RequestBody<Method extends HttpMethod, Path extends keyof paths> =
  Operation<Method, Path> extends {requestBody?: infer Body}
    ? ContentOf<NonNullable<Body>>
    : never;

export type ResponseBody<Method extends HttpMethod, Path extends keyof paths> =
  Operation<Method, Path> extends {responses: infer Responses}
    ? ContentOf<Responses[keyof Responses & (200 | 201 | 202 | 204)]>
    : never;

type UrlParameters<Method extends HttpMethod, Path extends keyof paths> =
  Operation<Method, Path> extends {parameters: infer Parameters}
    ? Omit<Parameters, 'header' | 'cookie'>
    : never;

type RequestInput<
  Method extends HttpMethod,
  Path extends keyof paths,
> = UrlParameters<Method, Path> &
  (Operation<Method, Path> extends {requestBody: object}
    ? {body: RequestBody<Method, Path>}
    : {body?: RequestBody<Method, Path>});

type TransportOptions = Omit<HttpRequest, keyof SerializedRequest>;

/** Makes the argument optional when it has no required field. */
type OptionsArgument<Options> = object extends Options
  ? [options?: Options]
  : [options: Options];

interface UntypedOptions extends TransportOptions {
  path?: Record<string, string | number>;
  query?: object;
  body?: object;
}

function toHttpRequest(
  method: HttpMethod,
  pathTemplate: string,
  {path = {}, ...options}: UntypedOptions = {},
): HttpRequest {
  const url = pathTemplate.replace(/{(\w+)}/g, (_match, name: string) =>
    encodeURIComponent(String(path[name])),
  );
  return {method, url, ...options};
}

/** Builds a type-checked request for the write queue without sending it. */
export function buildRequest<
  Method extends HttpMethod,
  Path extends ApiPath<Method>,
>(
  method: Method,
  path: Path,
  ...[input]: OptionsArgument<RequestInput<Method, Path>>
): SerializedRequest {
  return toHttpRequest(method, path, input as UntypedOptions);
}

function createSender<Method extends HttpMethod>(method: Method) {
  return <Path extends ApiPath<Method>>(
    path: Path,
    ...[options]: OptionsArgument<RequestInput<Method, Path> & TransportOptions>
  ) =>
    sendApiRequest<ResponseBody<Method, Path>>(
      toHttpRequest(method, path, options as UntypedOptions),
    );
}

/** Calls the API as the current member or guest. Each call rejects with an `ApiError`. */
export const api = {
  get: createSender('get'),
  post: createSender('post'),
  put: createSender('put'),
  patch: createSender('patch'),
  delete: createSender('delete'),
};
