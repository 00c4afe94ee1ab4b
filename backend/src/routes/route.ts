import type { Request, Response } from 'express';
import type * as z from 'zod';
import type { Context } from '../context';

type Checked<Schema> = Schema extends z.ZodType ? z.output<Schema> : undefined;

/** A reply that is already JSON. */
export class RawJson {
  constructor(readonly bytes: Buffer) {}
}

type Answer<Reply> = Reply extends z.ZodType ? z.output<Reply> | RawJson : void;

interface Definition<Params, Query, Reply> {
  method: 'get';
  /** Below /api, as in `/cafes/{id}`. */
  path: string;
  summary: string;
  access: 'anyone';
  /** Of two routes on one path, this one takes the requests that have this query parameter. List it first. */
  onlyWith?: string;
  params?: Params;
  query?: Query;
  /** Without a schema the reply is an empty 204, or whatever the handler has sent through `res`. */
  reply?: Reply;
  handle(call: {
    params: Checked<Params>;
    query: Checked<Query>;
    req: Request;
    res: Response;
  }): Answer<Reply> | Promise<Answer<Reply>>;
}

export interface Route extends Omit<Definition<z.ZodObject, z.ZodObject, z.ZodType>, 'handle'> {
  handle(call: Record<'params' | 'query' | 'req' | 'res', unknown>): unknown;
}

/** One definition gives a route its checks, its handler's types and its OpenAPI entry. */
export function route<
  Params extends z.ZodObject | undefined = undefined,
  Query extends z.ZodObject | undefined = undefined,
  Reply extends z.ZodType | undefined = undefined,
>(definition: Definition<Params, Query, Reply>): Route {
  return definition as Route;
}

/** Work that the server does when it starts and then again and again. */
export interface Chore {
  name: string;
  everyMs: number;
  run: () => unknown;
}

export type Feature = (context: Context) => { routes: Route[]; chores?: Chore[] };
