import { setTimeout as delay } from 'node:timers/promises';

import type { Page, Request, Route } from 'playwright-core';

import { getEmulatorPorts, readEmulatorAddress } from '../../emulators/emulatorAddress';
import { waitUntil } from '../../scripts/waitUntil';
import type { NetworkMode } from './scenario';

const IDLE_DURATION_MS = 700;

const QUOTA_ERROR = {
  status: 429,
  headers: { 'Access-Control-Allow-Origin': '*' },
  json: { error: { status: 'RESOURCE_EXHAUSTED', message: 'Quota exceeded' } },
};

/** Controls and observes the page's requests to the emulators. The bundle always loads. */
export async function controlPageNetwork(page: Page, initialMode: NetworkMode) {
  const emulatorPorts = Object.values(getEmulatorPorts(readEmulatorAddress()));
  const activeRequests = new Set<Request>();
  const stalledRoutes: Route[] = [];
  const loadedImageUrls = new Set<string>();
  let mode = initialMode;
  let lastActivityMs = performance.now();

  function finishRequest(request: Request): void {
    activeRequests.delete(request);
    lastActivityMs = performance.now();
  }

  async function handleRoute(route: Route): Promise<void> {
    const request = route.request();
    // A phone has such an image in its disk cache; routing disables the browser's.
    const isCached = loadedImageUrls.has(request.url());
    if (mode === 'offline' && !isCached) return route.abort('internetdisconnected');
    if (mode === 'stalled' && !isCached) return void stalledRoutes.push(route);
    if (mode === 'failing' && !isCached) return route.fulfill(QUOTA_ERROR);
    if (request.resourceType() === 'image') loadedImageUrls.add(request.url());
    activeRequests.add(request);
    return route.continue();
  }

  page.on('requestfinished', finishRequest);
  page.on('requestfailed', finishRequest);
  page.on('domcontentloaded', () => activeRequests.clear());
  await page.route(({ port }) => emulatorPorts.includes(Number(port)), handleRoute);
  // A scenario that opens WhatsApp must not leave the machine.
  await page.context().route(/^https:/, (route) => route.abort('aborted'));

  return {
    async setNetwork(newMode: NetworkMode): Promise<void> {
      mode = newMode;
      await Promise.allSettled(stalledRoutes.splice(0).map(handleRoute));
      if (mode === 'online') await page.evaluate(() => window.dispatchEvent(new Event('online')));
    },
    async waitForIdle(): Promise<void> {
      await delay(IDLE_DURATION_MS);
      await waitUntil(async () => {
        // Resolves only once the page's main thread is free.
        await page.evaluate(() => new Promise(requestAnimationFrame));
        return activeRequests.size === 0 && performance.now() - lastActivityMs > IDLE_DURATION_MS;
      });
    },
  };
}
