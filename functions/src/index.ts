import { defineSecret, defineString } from 'firebase-functions/params';

import { createFunctions } from './createFunctions';
import type { PushSender } from './dependencies';
import { parseEnvironment, REQUIRED_VARIABLE_NAMES, SECRET_NAMES } from './environment';
import { createHttpSmsGateway } from './signIn/httpSmsGateway';

/** Keeps Expo's SDK out of the start-up time of the functions that send no push. */
function createLazyPushSender(accessToken: string): PushSender {
  const loadSender = async () =>
    (await import('./push/expoPushSender')).createExpoPushSender(accessToken);
  return {
    sendMessages: async (messages) => (await loadSender()).sendMessages(messages),
    findUnregisteredTokens: async (tickets) => (await loadSender()).findUnregisteredTokens(tickets),
  };
}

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
      pushSender: createLazyPushSender(expoAccessToken),
    };
  },
});
