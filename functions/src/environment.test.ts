import { parseEnvironment, REQUIRED_VARIABLE_NAMES, SECRET_NAMES } from './environment';

const ENVIRONMENT = {
  PUBLIC_BASE_URL: 'https://etala.example/',
  OPERATOR_NAME: 'Etala SARL',
  OPERATOR_ADDRESS: 'Abidjan',
  SUPPORT_EMAIL: 'support@etala.example',
  ANDROID_PACKAGE: 'example.etala',
  ANDROID_CERTIFICATE_FINGERPRINTS: Array(32).fill('ab').join(':'),
  SIGN_IN_COUNTRIES: 'ci, NG',
  SIGN_IN_SECRET: 's'.repeat(32),
  SMS_GATEWAY_REQUEST: JSON.stringify({
    url: 'https://sms.example',
    encoding: 'form',
    fields: { to: '{phone}', message: '{text}' },
  }),
  EXPO_ACCESS_TOKEN: 'token',
  IOS_APP_ID: '',
};

test('parseEnvironment normalises the settings and applies the defaults', () => {
  expect(parseEnvironment(ENVIRONMENT).settings).toMatchObject({
    publicBaseUrl: 'https://etala.example',
    signInCountryCodes: ['CI', 'NG'],
    iosAppId: null,
    maxCodesPerDay: 2000,
  });
});

test('parseEnvironment reads proxy ranges of both address families', () => {
  const TRUSTED_PROXY_RANGES = '203.0.113.9/32, 2001:DB8::/32';
  const { settings } = parseEnvironment({ ...ENVIRONMENT, TRUSTED_PROXY_RANGES });
  expect(settings.trustedProxyRanges).toEqual(['203.0.113.9/32', '2001:DB8::/32']);
});

test.each([...REQUIRED_VARIABLE_NAMES, ...SECRET_NAMES])(
  'parseEnvironment names a missing %s',
  (name) => {
    expect(() => parseEnvironment({ ...ENVIRONMENT, [name]: undefined })).toThrow(name);
  },
);

test.each([
  ['PUBLIC_BASE_URL', 'http://etala.example'],
  ['SIGN_IN_COUNTRIES', 'Nigeria'],
  ['SIGN_IN_SECRET', 'short'],
  ['MAX_CODES_PER_DAY', 'many'],
  ['TRUSTED_PROXY_RANGES', 'etala.example'],
  ['SMS_GATEWAY_REQUEST', '{"url":"https://sms.example","encoding":"form","fields":{}}'],
])('parseEnvironment names an invalid %s', (name, value) => {
  expect(() => parseEnvironment({ ...ENVIRONMENT, [name]: value })).toThrow(name);
});

test('parseEnvironment does not quote a malformed secret', () => {
  expect(() => parseEnvironment({ ...ENVIRONMENT, SMS_GATEWAY_REQUEST: 'api-key' })).toThrow(
    /^(?![^]*api-key)/,
  );
});
