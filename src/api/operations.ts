// Derives each route's request and response types from the generated OpenAPI `paths`.
import type { paths } from './schema';

export type HttpMethod = 'get' | 'post' | 'put' | 'patch' | 'delete';

export type PathWith<Method extends HttpMethod> = {
  [Path in keyof paths]: paths[Path][Method] extends { responses: unknown } ? Path : never;
}[keyof paths];

type JsonContent<Value> = { content: { 'application/json': Value } };

type UrlParameters<Operation> = Operation extends {
  parameters: infer Parameters extends { path?: unknown; query?: unknown };
}
  ? Pick<Parameters, 'path' | 'query'>
  : never;

type RequestBody<Operation> = Operation extends { requestBody: JsonContent<infer Body> }
  ? { body: Body }
  : Operation extends { requestBody: { content: { 'multipart/form-data': unknown } } }
    ? { body: FormData }
    : { body?: never };

type RequestOptions<Operation> = UrlParameters<Operation> & RequestBody<Operation>;

/** The options argument can be omitted when none of its properties is required. */
type OptionsArgument<Options> = Partial<Options> extends Options ? [Options?] : [Options];

export type ResponseBody<Operation> = Operation extends {
  responses: { 200: JsonContent<infer Body> } | { 201: JsonContent<infer Body> };
}
  ? Body
  : void;

export type RequestFunction<Method extends HttpMethod> = <Path extends PathWith<Method>>(
  path: Path,
  ...options: OptionsArgument<RequestOptions<paths[Path][Method]>>
) => Promise<ResponseBody<paths[Path][Method]>>;
