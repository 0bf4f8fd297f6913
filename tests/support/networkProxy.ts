import { once } from 'node:events';
import { createServer, request, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import { setTimeout as delay } from 'node:timers/promises';

import { getEmulatorPorts, readEmulatorAddress } from '@/dev/emulators/emulatorAddress';
import { LOOPBACK_HOST } from '@/dev/emulators/profiles';

/**
 * - `offline`: the connection fails and the server receives nothing.
 * - `stalled`: the request is held, and reaches the server when the phone goes online again.
 * - `response_lost`: the server processes the request, then the connection fails.
 */
export type NetworkMode = 'online' | 'offline' | 'stalled' | 'response_lost';

export interface ProxiedRequest {
  method: string;
  path: string;
  body: Buffer;
  /** Null until the server has responded. */
  responseBody: Buffer | null;
}

export interface LinkSpeed {
  bitsPerSecond: number;
  roundTripMs: number;
}

/** One phone's connection to all emulators, as a loopback HTTP proxy. */
export interface NetworkProxy {
  port: number;
  /** Every request that the phone attempted, oldest first. */
  requests: ProxiedRequest[];
  /** A function decides per request, for example to lose only the response of a `:commit`. */
  setMode(mode: NetworkMode | ((request: ProxiedRequest) => NetworkMode)): void;
  setLinkSpeed(linkSpeed: LinkSpeed | null): void;
  /** Fails the requests in flight, as killing the app does. */
  dropConnections(): void;
  close(): Promise<void>;
}

function getTargetPort(path: string): number {
  const ports = getEmulatorPorts(readEmulatorAddress());
  if (path.startsWith('/v1/projects/')) return ports.firestore;
  return /^\/\w+\.googleapis\.com\//.test(path) ? ports.auth : ports.functions;
}

async function forwardRequest(incoming: IncomingMessage, { method, path, body }: ProxiedRequest) {
  const { host } = readEmulatorAddress();
  const target = { host, port: getTargetPort(path), method, path, headers: incoming.headers };
  const [response] = await once(request({ ...target, agent: false }).end(body), 'response');
  return response as IncomingMessage;
}

export async function startNetworkProxy(): Promise<NetworkProxy> {
  const requests: ProxiedRequest[] = [];
  let selectMode = (_request: ProxiedRequest): NetworkMode => 'online';
  let stalledRequests: (() => void)[] = [];
  let linkSpeed: LinkSpeed | null = null;
  const busyUntilMs = { upload: 0, download: 0 };

  // Concurrent requests share the bandwidth of each direction.
  async function simulateTransfer(direction: 'upload' | 'download', byteCount: number) {
    if (!linkSpeed) return;
    const startMs = Math.max(performance.now(), busyUntilMs[direction]);
    busyUntilMs[direction] = startMs + (byteCount * 8000) / linkSpeed.bitsPerSecond;
    await delay(busyUntilMs[direction] - performance.now() + linkSpeed.roundTripMs / 2);
  }

  async function handleRequest(incoming: IncomingMessage, outgoing: ServerResponse) {
    const { method = 'GET', url: path = '/' } = incoming;
    const proxied: ProxiedRequest = {
      method,
      path,
      body: await buffer(incoming),
      responseBody: null,
    };
    requests.push(proxied);
    let mode = selectMode(proxied);
    while (mode === 'stalled') {
      await new Promise<void>((resolve) => stalledRequests.push(resolve));
      mode = selectMode(proxied);
    }
    if (mode === 'offline') return void outgoing.destroy();

    await simulateTransfer('upload', incoming.rawHeaders.join().length + proxied.body.length);
    const response = await forwardRequest(incoming, proxied);
    const responseBody = await buffer(response);
    proxied.responseBody = responseBody;
    if (mode === 'response_lost') return void outgoing.destroy();

    await simulateTransfer('download', response.rawHeaders.join().length + responseBody.length);
    // Otherwise fetch would reuse a socket that dropConnections has destroyed, and fail.
    const headers = { ...response.headers, connection: 'close' };
    outgoing.writeHead(response.statusCode ?? 502, headers).end(responseBody);
  }

  const server = createServer((incoming, outgoing) => {
    handleRequest(incoming, outgoing).catch(() => outgoing.destroy());
  });
  await once(server.listen(0, LOOPBACK_HOST), 'listening');

  function dropConnections(): void {
    stalledRequests = [];
    server.closeAllConnections();
  }

  return {
    port: (server.address() as AddressInfo).port,
    requests,
    dropConnections,
    setMode(mode) {
      selectMode = typeof mode === 'function' ? mode : () => mode;
      for (const resumeRequest of stalledRequests.splice(0)) resumeRequest();
    },
    setLinkSpeed(newLinkSpeed) {
      linkSpeed = newLinkSpeed;
    },
    async close() {
      if (!server.listening) return;
      server.close();
      dropConnections();
      await once(server, 'close');
    },
  };
}
