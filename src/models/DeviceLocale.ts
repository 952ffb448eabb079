export interface DeviceLocale {
  /** ISO 639 codes, in the user's order of preference. */
  languageCodes: string[];
  regionCode: string | null;
  currencySymbol: string | null;
  /** 0 is Sunday. */
  firstWeekday: number;
  timeZone: string | null;
}
