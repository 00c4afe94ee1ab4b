import { OpenApiGeneratorV31, type RouteConfig } from '@asteasolutions/zod-to-openapi';
import { Router } from 'express';
import swaggerUi from 'swagger-ui-express';
import * as z from 'zod';
import { failureSchema } from '@cafe-finder/domain/schemas/service';
import { version } from '../../../package.json';
import type { Route } from './route';

const json = (schema: z.ZodType) => ({ 'application/json': { schema } });

/** OpenAPI has one operation for a path and method, so routes that share them are told as one. */
function describe(first: Route, ...others: Route[]): RouteConfig {
  const all = [first, ...others];
  const replies = all.flatMap(({ reply }) => reply ?? []);
  const reply = replies.length > 1 ? z.union(replies) : replies[0];
  const { method, path, params } = first;
  return {
    method,
    path,
    summary: all.map((route) => route.summary).join('; or: '),
    tags: [path.split('/')[1] ?? ''],
    request: {
      params,
      query: others.length
        ? z.object(Object.assign({}, ...all.map(({ query }) => query?.shape))).partial()
        : first.query,
    },
    responses: {
      [200]: { description: 'Success', content: reply && json(reply) },
      default: { description: 'A refusal or a failure', content: json(failureSchema) },
    },
  };
}

export function docsRouter(routes: Route[]): Router {
  const operations = new Map<string, [Route, ...Route[]]>();
  for (const route of routes) {
    const key = `${route.method} ${route.path}`;
    operations.set(key, [route, ...(operations.get(key) ?? [])]);
  }
  const document = new OpenApiGeneratorV31([
    ...[...operations.values()].map((group) => ({ type: 'route' as const, route: describe(...group) })),
  ]).generateDocument({
    openapi: '3.1.0',
    info: { title: 'Cafe Finder API', version },
    servers: [{ url: '/api' }],
  });

  return Router()
    .get('/openapi.json', (_req, res) => void res.json(document))
    .use(swaggerUi.serve, swaggerUi.setup(document, { swaggerOptions: { validatorUrl: null } }));
}
