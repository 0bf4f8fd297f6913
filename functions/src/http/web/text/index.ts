import { catalogue as enCatalogue } from '@/locales/en/catalogue';
import { common as enCommon } from '@/locales/en/common';
import { inputErrors as enInputErrors } from '@/locales/en/inputErrors';
import * as enTaxonomy from '@/locales/en/taxonomy';
import { catalogue as frCatalogue } from '@/locales/fr/catalogue';
import { common as frCommon } from '@/locales/fr/common';
import { inputErrors as frInputErrors } from '@/locales/fr/inputErrors';
import * as frTaxonomy from '@/locales/fr/taxonomy';

import { enLegal } from './enLegal';
import { enPages } from './enPages';
import { frLegal } from './frLegal';
import { frPages } from './frPages';

// The pages use the app's wording wherever the app says the same thing.
const en = {
  ...enTaxonomy,
  catalogue: enCatalogue,
  common: enCommon,
  inputErrors: enInputErrors,
  legal: enLegal,
  web: enPages,
};

export type WebText = typeof en;

const fr: WebText = {
  ...frTaxonomy,
  catalogue: frCatalogue,
  common: frCommon,
  inputErrors: frInputErrors,
  legal: frLegal,
  web: frPages,
};

export const TEXTS = { en, fr };

/** Replaces each `{{name}}` in `template`. A value is never read as a template itself. */
export function fillTemplate(template: string, values: Record<string, string | number>): string {
  return template.replace(/{{(\w+)}}/g, (_match, name: string) => String(values[name]));
}
