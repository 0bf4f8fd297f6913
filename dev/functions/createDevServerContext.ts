import type { ServerContext } from '@/functions/src/dependencies';

import { getAdminClient } from '../emulators/adminClient';
import { createFakePushSender, createFakeSmsGateway } from '../fakes/fakeSenders';
import { createDevSettings } from './devSettings';

/** The context for calling a function's handler from a script or a test. */
export function createDevServerContext(projectId?: string): ServerContext {
  const { firestore, auth } = getAdminClient(projectId);
  return {
    firestore,
    auth,
    settings: createDevSettings(),
    smsGateway: createFakeSmsGateway(() => firestore),
    pushSender: createFakePushSender(() => firestore),
  };
}
