import { readProductionConfig } from './productionConfig';

const VARIABLES = {
  EXPO_PUBLIC_BASE_URL: 'https://etala.example/',
  EXPO_PUBLIC_FUNCTIONS_URL: 'https://functions.etala.example',
  EXPO_PUBLIC_SUPPORT_EMAIL: 'support@etala.example',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'demo-etala',
  EXPO_PUBLIC_FIREBASE_API_KEY: 'api-key',
};

beforeEach(() => void Object.assign(process.env, VARIABLES));

test('readProductionConfig removes the trailing slash of a base URL', () => {
  expect(readProductionConfig().config.publicBaseUrl).toBe('https://etala.example');
});

test.each(Object.keys(VARIABLES))('readProductionConfig names a missing %s', (name) => {
  delete process.env[name];
  expect(readProductionConfig).toThrow(name);
});
