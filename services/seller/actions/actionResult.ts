import type { ParseResult } from '@/domain/parseResult';

import type { AccountSession } from '../accountSession';

export type ActionResult<Value = null, ErrorCode extends string = never> = ParseResult<
  Value,
  ErrorCode | 'invalid_input' | 'no_store' | 'storage_failed'
>;

export async function submitAction(
  session: AccountSession,
  ...operation: Parameters<AccountSession['submitOperation']>
): Promise<ActionResult> {
  const isValid = await session.submitOperation(...operation);
  return isValid ? { value: null } : { errorCode: 'invalid_input' };
}

/** Drops the changes that repeat a current value, so that they cannot undo another phone's edit. */
export function omitUnchanged<Fields extends object>(
  changes: Partial<Fields>,
  current: Partial<Fields>,
): Partial<Fields> {
  const changedEntries = Object.entries(changes).filter(
    ([field, value]) =>
      value !== undefined &&
      JSON.stringify(value) !== JSON.stringify(current[field as keyof Fields]),
  );
  return Object.fromEntries(changedEntries) as Partial<Fields>;
}

export function isEmpty(changes: object): boolean {
  return Object.keys(changes).length === 0;
}
