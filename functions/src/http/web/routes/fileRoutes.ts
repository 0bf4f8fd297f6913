import { Hono } from 'hono';

import type { ServerContext } from '../../../dependencies';
import { serveMedia } from '../../serveMedia';
import assets from '../assets.json';

const APP_LINK_HEADERS = { 'Cache-Control': 'public, max-age=3600' };

/** Serves everything that is not a page: photos, fonts and the two app-link files. */
export function createFileRoutes(serverContext: ServerContext) {
  const { settings } = serverContext;
  const routes = new Hono();

  routes.get('/m/:storeId/:fileName', ({ req }) =>
    serveMedia(serverContext, req.param('storeId'), req.param('fileName')),
  );

  // A file's name contains the hash of its content.
  for (const { fileName, contentType, base64 } of Object.values(assets.files)) {
    routes.get(`/assets/${fileName}`, (context) =>
      context.body(Buffer.from(base64, 'base64'), 200, {
        'Content-Type': contentType,
        'Cache-Control': 'public, max-age=31536000, immutable',
      }),
    );
  }

  routes.get('/.well-known/assetlinks.json', (context) => {
    const target = {
      namespace: 'android_app',
      package_name: settings.androidPackage,
      sha256_cert_fingerprints: settings.androidCertificateFingerprints,
    };
    const relation = ['delegate_permission/common.handle_all_urls'];
    return context.json([{ relation, target }], 200, APP_LINK_HEADERS);
  });

  routes.get('/.well-known/apple-app-site-association', (context) => {
    const components = [{ '/': '/s/*' }, { '/': '/i/*' }];
    const details = settings.iosAppId ? [{ appIDs: [settings.iosAppId], components }] : [];
    return context.json({ applinks: { details } }, 200, APP_LINK_HEADERS);
  });

  return routes;
}
