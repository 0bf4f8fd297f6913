import type { IncomingMessage, ServerResponse } from 'node:http';

import { getRequestListener } from '@hono/node-server';

import type { ServerContext } from '../../dependencies';
import { createWebApp } from './createWebApp';

let listener: ReturnType<typeof getRequestListener> | undefined;

/** Adapts the web app to the Node request of an HTTP function. The app is built once per instance. */
export function handleWebRequest(
  context: ServerContext,
  request: IncomingMessage,
  response: ServerResponse,
): Promise<void> {
  listener ??= getRequestListener(createWebApp(context).fetch, { overrideGlobalObjects: false });
  return listener(request, response);
}
