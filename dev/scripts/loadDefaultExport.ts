import { createRequire } from 'node:module';

/** Loads a module that a script discovered by listing a directory. */
export function loadDefaultExport<Value>(filePath: string): Value {
  const { default: value } = createRequire(__filename)(filePath) as { default?: Value };
  if (!value) throw new Error(`${filePath} has no default export`);
  return value;
}
