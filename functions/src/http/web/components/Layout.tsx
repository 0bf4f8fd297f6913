/** @jsxRuntime automatic */
/** @jsxImportSource hono/jsx */
import { raw } from 'hono/html';
import type { Child } from 'hono/jsx';

import { colors } from '@/constants/theme';

import assets from '../assets.json';
import { getBasePath, type PageContext } from '../pageContext';
import { TEXTS } from '../text';
import { WhatsAppSymbol } from './Icon';

const APP_SCHEME = 'etala';

/** Describes a page to link previews and search engines. A page without it is not indexed. */
interface PageMetadata {
  canonicalUrl: string;
  description: string;
  /** An absolute JPEG URL. The app's icon is the default. */
  imageUrl?: string | null;
  price?: { amount: string; currency: string };
  structuredData?: object;
}

interface LayoutProps {
  page: PageContext;
  title: string;
  metadata?: PageMetadata;
  /** The app's route for the same content. */
  appPath?: string;
  /** Adds "Open your free store" to the footer. */
  invitesSellers?: boolean;
  children: Child;
}

/** Escapes "<" so that no text in `data` can close the script element or open a comment. */
function serializeStructuredData(data: object): string {
  return JSON.stringify({ '@context': 'https://schema.org', ...data }).replace(/</g, '\\u003c');
}

function MetadataTags({ page, title, metadata }: Omit<LayoutProps, 'children'>) {
  if (!metadata) return <meta name="robots" content="noindex" />;
  const { canonicalUrl, description, imageUrl, price, structuredData } = metadata;
  const defaultImageUrl = `${page.settings.publicBaseUrl}/assets/${assets.files.preview.fileName}`;
  const properties = {
    'og:title': title,
    'og:description': description,
    'og:url': canonicalUrl,
    'og:image': imageUrl ?? defaultImageUrl,
    'og:image:type': 'image/jpeg',
    'og:type': price ? 'product' : 'website',
    'og:site_name': page.text.common.appName,
    'og:locale': page.text.web.openGraphLocale,
    ...(price && {
      'product:price:amount': price.amount,
      'product:price:currency': price.currency,
    }),
  };
  return (
    <>
      {Object.entries(properties).map(([property, content]) => (
        <meta property={property} content={content} />
      ))}
      <meta name="description" content={description} />
      <link rel="canonical" href={canonicalUrl} />
      {structuredData && (
        <script type="application/ld+json">{raw(serializeStructuredData(structuredData))}</script>
      )}
    </>
  );
}

function Footer({ page, invitesSellers }: Pick<LayoutProps, 'page' | 'invitesSellers'>) {
  const { footer } = page.text.web;
  const otherLanguage = page.language === 'en' ? 'fr' : 'en';
  const links = [
    { path: '/privacy', label: footer.privacy },
    { path: '/terms', label: footer.terms },
    { path: '/delete-account', label: footer.deleteAccount },
  ];
  return (
    <footer class="bar">
      <nav class="container" aria-label={footer.label}>
        {invitesSellers && (
          <>
            <p class="serif">{footer.pitch}</p>
            <a class="link pitch" href={page.buildLink('/')}>
              {footer.pitchLink}
            </a>
          </>
        )}
        <ul class="meta">
          <li>
            <a class="link" href={page.buildLanguageLink(otherLanguage)} lang={otherLanguage}>
              {TEXTS[otherLanguage].web.languageName}
            </a>
          </li>
          {links.map(({ path, label }) => (
            <li>
              <a class="link" href={page.buildLink(path)}>
                {label}
              </a>
            </li>
          ))}
        </ul>
      </nav>
    </footer>
  );
}

export function Layout({ page, title, metadata, appPath, invitesSellers, children }: LayoutProps) {
  const { appName } = page.text.common;
  return (
    <>
      {raw('<!doctype html>')}
      <html lang={page.language}>
        <head>
          <meta charset="utf-8" />
          <meta name="viewport" content="width=device-width, initial-scale=1" />
          <title>{`${title} | ${appName}`}</title>
          <MetadataTags page={page} title={title} metadata={metadata} />
          <meta name="theme-color" content={colors.barBackground} />
          <link
            rel="icon"
            href={`${getBasePath(page.settings)}/assets/${assets.files.favicon.fileName}`}
          />
          <style>{raw(page.stylesheet)}</style>
        </head>
        <body>
          <WhatsAppSymbol />
          <header class="bar">
            <div class="awning" />
            <div class="container masthead">
              <a class="link serif" href={page.buildLink('/')}>
                {appName}
              </a>
              {appPath && (
                <a class="link meta" href={`${APP_SCHEME}:/${appPath}`}>
                  {page.text.web.openInApp}
                </a>
              )}
            </div>
          </header>
          <main>{children}</main>
          <Footer page={page} invitesSellers={invitesSellers} />
        </body>
      </html>
    </>
  );
}
