function splitCodes(codes: string): string[] {
  return codes.trim().split(/\s+/);
}

export const AFRICAN_COUNTRY_CODES = splitCodes(`
  AO BF BI BJ BW CD CF CG CI CM CV DJ DZ EG EH ER ET GA GH GM GN GQ GW KE KM LR LS LY MA MG ML MR
  MU MW MZ NA NE NG RE RW SC SD SL SN SO SS ST SZ TD TG TN TZ UG YT ZA ZM ZW`);

/** Territories in GeoNames that have no permanent population. */
export const UNINHABITED_COUNTRY_CODES = ['AQ', 'GS', 'TF'];

/** Currencies whose ISO 4217 code does not start with the code of each country that uses them. */
export const COUNTRY_CODES_BY_SHARED_CURRENCY: Record<string, string[]> = {
  AUD: splitCodes('CC CX KI NF NR TV'),
  CHF: ['LI'],
  DKK: ['FO', 'GL'],
  EUR: splitCodes(`
    AD AT AX BE BG BL CY DE EE ES FI FR GF GP GR HR IE IT LT LU LV MC ME MF MQ MT NL PM PT RE SI SK
    SM VA XK YT`),
  GBP: splitCodes('GG IM JE'),
  ILS: ['PS'],
  MAD: ['EH'],
  NOK: ['SJ'],
  NZD: splitCodes('CK NU PN TK'),
  USD: splitCodes('AS BQ EC FM GU MH MP PR PW SV TC TL VG VI'),
  XAF: splitCodes('CF CG CM GA GQ TD'),
  XCD: splitCodes('AG AI DM GD KN LC MS VC'),
  XCG: ['CW', 'SX'],
  XOF: splitCodes('BF BJ CI GW ML NE SN TG'),
  XPF: splitCodes('NC PF WF'),
};

/** Recent IANA names, mapped to older names of the same rules, which older phones also know. */
export const LEGACY_TIME_ZONES: Record<string, string> = {
  'Europe/Kyiv': 'Europe/Kiev',
  'America/Nuuk': 'America/Godthab',
  'America/Ciudad_Juarez': 'America/Denver',
};
