import { getFirestore } from 'firebase-admin/firestore';

import { createFunctions } from '@/functions/src/createFunctions';

import { FUNCTIONS_REGION } from '../emulators/emulatorAddress';
import { createFakePushSender, createFakeSmsGateway } from '../fakes/fakeSenders';
import { createDevSettings } from './devSettings';

export = createFunctions({
  globalOptions: { region: FUNCTIONS_REGION },
  loadRuntimeDependencies: () => ({
    settings: createDevSettings(),
    smsGateway: createFakeSmsGateway(getFirestore),
    pushSender: createFakePushSender(getFirestore),
  }),
});
