import { createHmac } from 'node:crypto';

import type { Settings } from '../dependencies';

/** Codes, numbers and addresses are few enough to enumerate, so an unkeyed hash would not hide them. */
export function computeKeyedHash(settings: Settings, value: string): string {
  return createHmac('sha256', settings.signInSecret).update(value).digest('hex');
}
