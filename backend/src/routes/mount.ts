import type { Express, RequestHandler, Response } from 'express';
import type * as z from 'zod';
import { badInput } from '../errors';
import { RawJson, type Route } from './route';

function check(schema: z.ZodType, input: unknown, part: string): unknown {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw badInput(String(issue?.path[0] ?? part), issue?.message ?? 'Invalid');
}

export function sendJson(res: Response, status: number, reply: unknown): void {
  const bytes = reply instanceof RawJson ? reply.bytes : Buffer.from(JSON.stringify(reply));
  res.statusCode = status;
  res.setHeader('Content-Type', 'application/json; charset=utf-8');
  res.setHeader('Content-Length', bytes.length);
  res.end(bytes);
}

const answer =
  (route: Route): RequestHandler =>
  async (req, res, next) => {
    // Looking at the raw address first spares most requests a second parse of their query.
    if (route.onlyWith && !(req.url.includes(route.onlyWith) && route.onlyWith in req.query))
      return next('route');
    res.setHeader('Cache-Control', 'no-store');
    const reply = await route.handle({
      params: route.params && check(route.params, req.params, 'path'),
      query: route.query && check(route.query, req.query, 'query'),
      req,
      res,
    });
    if (route.reply) sendJson(res, 200, reply);
    else if (!res.headersSent) res.status(204).end();
  };

export function mountRoutes(app: Express, routes: Route[]): void {
  for (const route of routes)
    app[route.method](`/api${route.path.replace(/\{(\w+)\}/g, ':$1')}`, answer(route));
}
