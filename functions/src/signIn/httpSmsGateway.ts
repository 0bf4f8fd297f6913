import { z } from 'zod';

import type { SmsGateway } from '../dependencies';

const REQUEST_TIMEOUT_MS = 10_000;

/** The `SMS_GATEWAY_REQUEST` setting. Strings in `fields` may hold the placeholders. */
export const smsRequestSchema = z
  .strictObject({
    url: z.url({ protocol: /^https?$/ }),
    /** `json` and `form` send `fields` as a POST body, and `query` as the query string of a GET. */
    encoding: z.enum(['json', 'form', 'query']),
    headers: z.record(z.string(), z.string()).default({}),
    fields: z.record(z.string(), z.json()),
    /** For a gateway that reports failures with status 200: text that only a success contains. */
    successText: z.string().optional(),
  })
  .refine(({ fields }) => {
    const template = JSON.stringify(fields);
    return template.includes('{text}') && /\{phone(Digits)?\}/.test(template);
  }, 'fields must contain {text}, and {phone} or {phoneDigits}');
type SmsRequest = z.infer<typeof smsRequestSchema>;

/** Substitutes in the parsed values, so that the encoder escapes whatever `text` contains. */
function fillPlaceholders(fields: SmsRequest['fields'], phone: string, text: string) {
  const values: Record<string, string> = { phone, phoneDigits: phone.slice(1), text };
  return JSON.stringify(fields, (_key, value: unknown) =>
    typeof value === 'string'
      ? value.replace(/\{(\w+)\}/g, (placeholder, name: string) => values[name] ?? placeholder)
      : value,
  );
}

function buildRequest({ url, encoding, headers }: SmsRequest, fieldsJson: string): Request {
  if (encoding === 'json') {
    const jsonHeaders = new Headers(headers);
    jsonHeaders.set('Content-Type', 'application/json');
    return new Request(url, { method: 'POST', headers: jsonHeaders, body: fieldsJson });
  }
  const parameters = new URLSearchParams(JSON.parse(fieldsJson));
  if (encoding === 'form') return new Request(url, { method: 'POST', headers, body: parameters });

  const queryUrl = new URL(url);
  parameters.forEach((value, name) => queryUrl.searchParams.append(name, value));
  return new Request(queryUrl, { headers });
}

export function createHttpSmsGateway(
  smsRequest: SmsRequest,
  timeoutMs = REQUEST_TIMEOUT_MS,
): SmsGateway {
  return {
    async sendMessage(phone, text) {
      const request = buildRequest(smsRequest, fillPlaceholders(smsRequest.fields, phone, text));
      // A redirect would forward the API key and the code to another host.
      const response = await fetch(request, {
        redirect: 'error',
        signal: AbortSignal.timeout(timeoutMs),
      });
      // The errors omit the body, which can repeat the code and the number.
      const responseText = await response.text();
      if (!response.ok) throw new Error(`SMS gateway responded with status ${response.status}`);
      if (smsRequest.successText && !responseText.includes(smsRequest.successText)) {
        throw new Error(`SMS gateway response lacks successText "${smsRequest.successText}"`);
      }
    },
  };
}
