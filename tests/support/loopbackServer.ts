import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import { gunzipSync } from 'node:zlib';

import { addTeardownTask } from './teardown';

interface RecordedRequest {
  method?: string;
  url?: string;
  headers: IncomingHttpHeaders;
  body: string;
}

/** Returns the response to send, or null to leave the request unanswered. */
type Responder = (request: RecordedRequest) => { status?: number; body: unknown } | null;

/** Starts an HTTP server that stands in for a vendor's API and records each request. */
export async function startLoopbackServer(respond: Responder) {
  const requests: RecordedRequest[] = [];
  const server = createServer(async (incoming, outgoing) => {
    const { method, url, headers } = incoming;
    const bytes = await buffer(incoming);
    const body = String(headers['content-encoding'] === 'gzip' ? gunzipSync(bytes) : bytes);
    const request = { method, url, headers, body };
    requests.push(request);
    const response = respond(request);
    if (response) outgoing.writeHead(response.status ?? 200).end(JSON.stringify(response.body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  addTeardownTask(() => {
    server.closeAllConnections();
    server.close();
  });
  return { url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`, requests };
}
