// The HTTP client. Paths, parameters, bodies and responses are typed from the OpenAPI file.
import axios, { type AxiosRequestConfig } from 'axios';
import { ApiError, NetworkError } from './errors';
import type { ErrorBody, paths } from './types';

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

type PathFor<M extends Method> = {
  [Path in keyof paths]: paths[Path][M] extends object ? Path : never;
}[keyof paths];

type JsonContent<Part> = Part extends {
  content: { 'application/json': infer Body };
}
  ? Body
  : undefined;

type ResponseBody<Operation> = Operation extends { responses: infer Responses }
  ? JsonContent<Responses[keyof Responses & (200 | 201 | 202 | 204)]>
  : never;

type RequestBody<Operation> = Operation extends { requestBody: infer Body }
  ? { body: JsonContent<Body> extends undefined ? FormData : JsonContent<Body> }
  : { body?: never };

type TransportOptions = Pick<
  AxiosRequestConfig,
  'headers' | 'onUploadProgress' | 'signal' | 'timeout'
>;

type RequestOptions<Operation> = (Operation extends {
  parameters: infer Parameters;
}
  ? Parameters
  : never) &
  RequestBody<Operation> &
  TransportOptions;

interface UntypedRequestOptions extends TransportOptions {
  path?: Record<string, string>;
  query?: object;
  body?: unknown;
}

export type ApiClient = {
  [M in Method]: <Path extends PathFor<M>>(
    template: Path,
    options: RequestOptions<paths[Path][M]>,
  ) => Promise<ResponseBody<paths[Path][M]>>;
};

interface ApiClientOptions {
  apiUrl: string;
  token?: string;
  /** Sees every refusal before the caller does. */
  onRefusal?: (error: ApiError) => void;
}

// Android's HTTP client has no timeout of its own.
const REQUEST_TIMEOUT_MS = 15_000;

export function createApiClient({
  apiUrl,
  token,
  onRefusal,
}: ApiClientOptions): ApiClient {
  const http = axios.create({
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
    paramsSerializer: { indexes: null },
  });

  function createSender(method: Method) {
    return async (
      template: string,
      { path = {}, query, body, ...transport }: UntypedRequestOptions,
    ) => {
      const url = template.replace(/\{(\w+)\}/g, (_, name: string) =>
        encodeURIComponent(String(path[name])),
      );
      try {
        const response = await http.request<unknown>({
          method,
          url,
          params: query,
          data: body,
          ...transport,
        });
        return response.data;
      } catch (cause) {
        const error = convertFailure(cause, `${method} ${template}`);
        if (error instanceof ApiError) {
          onRefusal?.(error as ApiError);
        }
        throw error;
      }
    };
  }

  return {
    get: createSender('get'),
    post: createSender('post'),
    put: createSender('put'),
    patch: createSender('patch'),
    delete: createSender('delete'),
  } as ApiClient;
}

/** An error page from a proxy or a captive portal has no `code`, and counts as no answer. */
function convertFailure(cause: unknown, requestName: string): Error {
  const response = axios.isAxiosError<ErrorBody | null>(cause)
    ? cause.response
    : undefined;
  return response?.data?.code
    ? new ApiError(response.status, response.data)
    : new NetworkError(`The API did not answer ${requestName}.`);
}
