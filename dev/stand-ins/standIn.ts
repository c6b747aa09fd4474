import { randomUUID } from 'node:crypto';
import express, { type Express } from 'express';

/** What to do with requests whose decoded address contains `match`. Without a reply, they wait. */
export interface Override {
  match: string;
  reply?: { status: number; body: unknown };
}

/** A server that logs its requests and that tests can steer, both under /control. */
export function createStandIn(): Express {
  const requests: string[] = [];
  const overrides = new Map<string, Override & { waiting: (() => void)[] }>();
  const app = express();

  app.get('/control/requests', (_request, response) => {
    response.json(requests);
  });
  app.post('/control/overrides', express.json({ limit: '20mb' }), (request, response) => {
    const id = randomUUID();
    overrides.set(id, { ...(request.body as Override), waiting: [] });
    response.send(id);
  });
  app.delete('/control/overrides/:id', ({ params }, response) => {
    overrides.get(params.id)?.waiting.forEach((proceed) => proceed());
    overrides.delete(params.id);
    response.end();
  });

  app.use((request, response, next) => {
    const address = decodeURIComponent(request.url.replaceAll('+', ' '));
    requests.push(address);
    const override = [...overrides.values()].findLast(({ match }) => address.includes(match));
    if (!override) next();
    else if (override.reply) response.status(override.reply.status).send(override.reply.body);
    else override.waiting.push(next);
  });
  return app;
}
