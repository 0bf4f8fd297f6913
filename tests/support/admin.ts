import { randomUUID } from 'node:crypto';

import { deleteApp, getApps } from 'firebase-admin/app';

import { getAdminClient } from '@/dev/emulators/adminClient';
import { addCheckedProject } from '@/dev/indexes/checkIndexes';

import { addTeardownTask } from './teardown';

export { getAdminClient };

addTeardownTask(async () => {
  await Promise.all(getApps().map(deleteApp));
});

/** Returns Admin SDK access to an empty project, in which no trigger fires. */
export function createIsolatedProject() {
  const projectId = `demo-${randomUUID().slice(0, 13)}`;
  addCheckedProject(projectId);
  return { projectId, ...getAdminClient(projectId) };
}
