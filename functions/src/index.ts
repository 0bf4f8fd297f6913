import { defineSecret, defineString } from 'firebase-functions/params';

import { createFunctions } from './createFunctions';
import { parseEnvironment, REQUIRED_VARIABLE_NAMES, SECRET_NAMES } from './environment';
import { createExpoPushSender } from './push/expoPushSender';
import { createHttpSmsGateway } from './signIn/httpSmsGateway';

// `firebase deploy` does not proceed while a declared parameter has no value.
REQUIRED_VARIABLE_NAMES.forEach((name) => defineString(name));

export = createFunctions({
  globalOptions: {
    region: defineString('FUNCTIONS_REGION', { default: 'europe-west1' }),
    secrets: SECRET_NAMES.map((name) => defineSecret(name)),
  },
  loadRuntimeDependencies() {
    const { settings, smsRequest, expoAccessToken } = parseEnvironment(process.env);
    return {
      settings,
      smsGateway: createHttpSmsGateway(smsRequest),
      pushSender: createExpoPushSender(expoAccessToken),
    };
  },
});
