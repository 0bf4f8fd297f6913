/** @jsxRuntime automatic */
/** @jsxImportSource hono/jsx */
import { createHash } from 'node:crypto';

import * as logger from 'firebase-functions/logger';
import { Hono, type MiddlewareHandler } from 'hono';
import { compress } from 'hono/compress';
import { languageDetector } from 'hono/language';
import { secureHeaders } from 'hono/secure-headers';

import { LANGUAGES } from '@/domain/language';

import type { ServerContext, Settings } from '../../dependencies';
import { createPageContext, getBasePath, type WebEnvironment } from './pageContext';
import { HomePage } from './pages/HomePage';
import { LegalPage } from './pages/LegalPage';
import { MessagePage } from './pages/MessagePage';
import { createCatalogueRoutes } from './routes/catalogueRoutes';
import { createDeletionRoutes } from './routes/deletionRoutes';
import { createFileRoutes } from './routes/fileRoutes';
import { buildStylesheet } from './stylesheet';

/** Bounds how long a cache shows an old price or a hidden item. */
const PAGE_CACHE_SECONDS = 60;

/** Allows no script at all, and no style but the inlined stylesheet. */
function createSecurityHeaders(settings: Settings, stylesheet: string): MiddlewareHandler {
  return secureHeaders({
    // HSTS with subdomains is a decision for the owner of the domain.
    strictTransportSecurity: false,
    contentSecurityPolicy: {
      defaultSrc: ["'none'"],
      styleSrc: [`'sha256-${createHash('sha256').update(stylesheet).digest('base64')}'`],
      imgSrc: ["'self'", new URL(settings.publicBaseUrl).origin],
      fontSrc: ["'self'"],
      formAction: ["'self'"],
      baseUri: ["'none'"],
      frameAncestors: ["'none'"],
    },
  });
}

const setCacheHeaders: MiddlewareHandler = async (context, next) => {
  await next();
  const isCacheable = context.req.method !== 'POST' && context.res.status === 200;
  context.header(
    'Cache-Control',
    isCacheable ? `public, max-age=${PAGE_CACHE_SECONDS}` : 'no-store',
  );
  context.header('Vary', 'Accept-Language');
};

export function createWebApp(serverContext: ServerContext) {
  const { settings } = serverContext;
  const stylesheet = buildStylesheet(`${getBasePath(settings)}/assets`);
  const app = new Hono<WebEnvironment>({ strict: false });

  app.use(
    languageDetector({
      supportedLanguages: [...LANGUAGES],
      order: ['querystring', 'header'],
      caches: false,
    }),
  );
  app.use((context, next) => {
    context.set('page', createPageContext(settings, stylesheet, context));
    return next();
  });

  // Mounted before the page middleware, because other sites and the app embed these files.
  app.route('/', createFileRoutes(serverContext));

  app.use(compress(), createSecurityHeaders(settings, stylesheet), setCacheHeaders);
  app.get('/', (context) => context.html(<HomePage page={context.var.page} />));
  app.get('/privacy', (context) =>
    context.html(<LegalPage page={context.var.page} name="privacy" />),
  );
  app.get('/terms', (context) => context.html(<LegalPage page={context.var.page} name="terms" />));
  app.route('/delete-account', createDeletionRoutes(serverContext));
  app.route('/', createCatalogueRoutes(serverContext));

  app.notFound((context) => {
    const { page } = context.var;
    return context.html(<MessagePage page={page} {...page.text.common.notFound} />, 404);
  });
  app.onError((error, context) => {
    logger.error(`${context.req.method} ${context.req.path} failed`, error);
    const { page } = context.var;
    const action = { label: page.text.common.retry, href: page.buildLanguageLink(page.language) };
    return context.html(
      <MessagePage page={page} {...page.text.common.failure} action={action} />,
      500,
    );
  });

  return app;
}
