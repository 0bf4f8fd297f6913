import { COUNTRIES } from '@/domain/country';
import type { Settings } from '@/functions/src/dependencies';

import { getPublicBaseUrl, readEmulatorAddress } from '../emulators/emulatorAddress';

// In the emulator all callers share one IP address.
const MAX_CODES_PER_DAY = 100_000;

export function createDevSettings(): Settings {
  return {
    publicBaseUrl: getPublicBaseUrl(readEmulatorAddress()),
    operatorName: 'Etala (development)',
    operatorAddress: 'Abidjan, Côte d’Ivoire',
    supportEmail: 'support@etala.example',
    androidPackage: 'example.etala.dev',
    androidCertificateFingerprints: [],
    iosAppId: null,
    playStoreUrl: null,
    appStoreUrl: null,
    signInSecret: 'development-sign-in-secret',
    signInCountryCodes: COUNTRIES.map(({ code }) => code),
    trustedProxyRanges: [],
    maxCodesPerIpPerDay: MAX_CODES_PER_DAY,
    maxCodesPerDay: MAX_CODES_PER_DAY,
  };
}
