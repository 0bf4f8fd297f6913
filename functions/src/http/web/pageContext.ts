import type { Context } from 'hono';

import type { Language } from '@/domain/language';

import type { Settings } from '../../dependencies';
import { TEXTS, type WebText } from './text';

type QueryParameters = Record<string, string | number | null | undefined>;

/** What every page needs to know about its request. */
export interface PageContext {
  settings: Settings;
  language: Language;
  text: WebText;
  stylesheet: string;
  nowMs: number;
  /** Builds a link to a page. It keeps a language that the visitor chose with `?lang=`. */
  buildLink(path: string, query?: QueryParameters): string;
  /** Builds a link to the current page in `language`. */
  buildLanguageLink(language: Language): string;
}

export interface WebEnvironment {
  Variables: { page: PageContext };
}

/** Returns the path under which `publicBaseUrl` serves the pages: "" or "/prefix". */
export function getBasePath({ publicBaseUrl }: Settings): string {
  return new URL(publicBaseUrl).pathname.replace(/\/$/, '');
}

function buildQueryString(query: QueryParameters): string {
  const parameters = new URLSearchParams();
  for (const [name, value] of Object.entries(query)) {
    if (value) parameters.set(name, String(value));
  }
  return parameters.size > 0 ? `?${parameters}` : '';
}

export function createPageContext(
  settings: Settings,
  stylesheet: string,
  { req, var: variables }: Context,
): PageContext {
  const language: Language = variables.language === 'fr' ? 'fr' : 'en';
  const chosenLanguage = req.query('lang') ? language : null;
  const basePath = getBasePath(settings);
  return {
    settings,
    language,
    text: TEXTS[language],
    stylesheet,
    nowMs: Date.now(),
    buildLink: (path, query) =>
      basePath + path + buildQueryString({ ...query, lang: chosenLanguage }),
    buildLanguageLink: (lang) => buildQueryString({ ...req.query(), lang }),
  };
}
