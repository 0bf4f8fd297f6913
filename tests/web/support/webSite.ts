import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { getRequestListener } from '@hono/node-server';

import { createDevServerContext } from '@/dev/functions/createDevServerContext';
import type { ServerContext, Settings } from '@/functions/src/dependencies';
import { createWebApp } from '@/functions/src/http/web/createWebApp';
import { createIsolatedProject } from '@/tests/support/admin';
import { addTeardownTask } from '@/tests/support/teardown';

export interface WebSite {
  baseUrl: string;
  projectId: string;
  context: ServerContext;
}

/** Serves the pages on a loopback port, from an empty project in which no trigger fires. */
export async function startWebSite(settings: Partial<Settings> = {}): Promise<WebSite> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  addTeardownTask(() => {
    server.close();
    server.closeAllConnections();
  });

  const baseUrl = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  const { projectId } = createIsolatedProject();
  const devContext = createDevServerContext(projectId);
  const context = {
    ...devContext,
    settings: { ...devContext.settings, publicBaseUrl: baseUrl, ...settings },
  };
  const listener = getRequestListener(createWebApp(context).fetch, {
    overrideGlobalObjects: false,
  });
  server.on('request', (request, response) => void listener(request, response));
  return { baseUrl, projectId, context };
}
