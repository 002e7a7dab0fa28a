// Types each handler from the generated OpenAPI `paths`, and mounts the handlers on Hono.
import type { Context, Hono } from 'hono';

import type { HttpMethod, PathWith, ResponseBody } from '@/api/operations';
import type { paths } from '@/api/schema';

import type { State } from './state';

type Route = { [Method in HttpMethod]: `${Uppercase<Method>} ${PathWith<Method>}` }[HttpMethod];

type OperationOf<Key> = Key extends `${infer Method} ${infer Path extends keyof paths}`
  ? paths[Path][Lowercase<Method> & HttpMethod]
  : never;

export interface BaseRequest {
  state: State;
  context: Context;
  token: string;
}

interface OperationRequest<Operation> extends BaseRequest {
  path: Operation extends { parameters: { path: infer Path } } ? Path : never;
  query: Operation extends { parameters: { query?: infer Query } } ? NonNullable<Query> : never;
  body: Operation extends { requestBody: { content: { 'application/json': infer Body } } }
    ? Body
    : never;
}

type Handler<Operation> = (
  request: OperationRequest<Operation>,
) => ResponseBody<Operation> | Promise<ResponseBody<Operation>> | Response | Promise<Response>;

/** Handlers by route, such as `GET /links/{id}`. A handler that returns nothing answers 204. */
export type Handlers = { [Key in Route]?: Handler<OperationOf<Key>> };

type UntypedHandler = (
  request: BaseRequest & Record<'path' | 'query' | 'body', unknown>,
) => unknown;

const DEFAULT_PAGE_SIZE = 50;

/** An empty value, which forms send for a filter that is not set, is an absent parameter. */
function omitEmptyValues(query: Record<string, string>): Record<string, string> {
  return Object.fromEntries(Object.entries(query).filter(([, value]) => value !== ''));
}

export function mountHandlers(app: Hono, state: State, handlers: Handlers): void {
  for (const [route, handler] of Object.entries(handlers) as [string, UntypedHandler][]) {
    const [method, template] = route.split(' ') as [string, string];
    app.on(method, template.replace(/\{(\w+)\}/g, ':$1'), async (context) => {
      const { req } = context;
      const isJson = req.header('Content-Type')?.startsWith('application/json');
      const result = await handler({
        state,
        context,
        token: req.header('Authorization')?.replace('Bearer ', '') ?? '',
        path: req.param(),
        query: omitEmptyValues(req.query()),
        body: await (isJson ? req.json() : req.parseBody()),
      });
      if (result instanceof Response) return result;
      return result === undefined ? context.body(null, 204) : context.json(result);
    });
  }
}

export function markCreated<Body>({ context }: BaseRequest, body: Body): Body {
  context.status(201);
  return body;
}

/** Returns one page of `rows`. A cursor is the index of the page's first row. */
export function createPage<Row, Item>(
  rows: Row[],
  query: { cursor?: string | null; limit?: number | null },
  toItem: (row: Row) => Item,
): { items: Item[]; nextCursor: string | null } {
  const startIndex = Number(query.cursor ?? 0);
  const endIndex = startIndex + Number(query.limit ?? DEFAULT_PAGE_SIZE);
  return {
    items: rows.slice(startIndex, endIndex).map((row) => toItem(row)),
    nextCursor: endIndex < rows.length ? String(endIndex) : null,
  };
}
