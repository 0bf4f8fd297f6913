import { z } from 'zod';

import type { Settings } from './dependencies';
import { smsRequestSchema } from './signIn/httpSmsGateway';

const textSchema = z.string().trim().min(1);
const httpsUrlSchema = z.url({ protocol: /^https$/ });
const positiveIntegerSchema = z.coerce.number().int().positive();

function createListSchema(entrySchema: z.ZodType<string, string>) {
  return textSchema
    .transform((list) => list.toUpperCase().split(/\s*,\s*/))
    .pipe(z.array(entrySchema));
}

const jsonSchema = textSchema.transform((jsonText, context): unknown => {
  try {
    return JSON.parse(jsonText);
  } catch {
    // The parser's own message quotes the text, which is a secret.
    context.addIssue('expected JSON');
    return z.NEVER;
  }
});

const requiredVariables = {
  PUBLIC_BASE_URL: httpsUrlSchema.transform((url) => url.replace(/\/+$/, '')),
  OPERATOR_NAME: textSchema,
  OPERATOR_ADDRESS: textSchema,
  SUPPORT_EMAIL: z.email(),
  ANDROID_PACKAGE: textSchema,
  ANDROID_CERTIFICATE_FINGERPRINTS: createListSchema(
    z.string().regex(/^([0-9A-F]{2}:){31}[0-9A-F]{2}$/),
  ),
  SIGN_IN_COUNTRIES: createListSchema(z.string().regex(/^[A-Z]{2}$/)),
};

const secrets = {
  SIGN_IN_SECRET: textSchema.min(32),
  SMS_GATEWAY_REQUEST: jsonSchema.pipe(smsRequestSchema),
  EXPO_ACCESS_TOKEN: textSchema,
};

const environmentSchema = z.object({
  ...requiredVariables,
  ...secrets,
  IOS_APP_ID: textSchema.optional(),
  PLAY_STORE_URL: httpsUrlSchema.optional(),
  APP_STORE_URL: httpsUrlSchema.optional(),
  TRUSTED_PROXY_RANGES: createListSchema(z.union([z.cidrv4(), z.cidrv6()])).default([]),
  MAX_CODES_PER_IP_PER_DAY: positiveIntegerSchema.default(100),
  MAX_CODES_PER_DAY: positiveIntegerSchema.default(2000),
});

export const REQUIRED_VARIABLE_NAMES = Object.keys(requiredVariables);
export const SECRET_NAMES = Object.keys(secrets);

/** Throws an error that names each missing or invalid variable. An empty value counts as unset. */
export function parseEnvironment(environment: Record<string, string | undefined>) {
  const result = environmentSchema.safeParse(
    Object.fromEntries(Object.entries(environment).filter(([, value]) => value !== '')),
  );
  if (!result.success) {
    throw new Error(`Invalid configuration:\n${z.prettifyError(result.error)}`);
  }
  const variables = result.data;
  const settings: Settings = {
    publicBaseUrl: variables.PUBLIC_BASE_URL,
    operatorName: variables.OPERATOR_NAME,
    operatorAddress: variables.OPERATOR_ADDRESS,
    supportEmail: variables.SUPPORT_EMAIL,
    androidPackage: variables.ANDROID_PACKAGE,
    androidCertificateFingerprints: variables.ANDROID_CERTIFICATE_FINGERPRINTS,
    iosAppId: variables.IOS_APP_ID ?? null,
    playStoreUrl: variables.PLAY_STORE_URL ?? null,
    appStoreUrl: variables.APP_STORE_URL ?? null,
    signInSecret: variables.SIGN_IN_SECRET,
    signInCountryCodes: variables.SIGN_IN_COUNTRIES,
    trustedProxyRanges: variables.TRUSTED_PROXY_RANGES,
    maxCodesPerIpPerDay: variables.MAX_CODES_PER_IP_PER_DAY,
    maxCodesPerDay: variables.MAX_CODES_PER_DAY,
  };
  return {
    settings,
    smsRequest: variables.SMS_GATEWAY_REQUEST,
    expoAccessToken: variables.EXPO_ACCESS_TOKEN,
  };
}
