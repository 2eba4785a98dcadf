export interface Region {
  /** The device's languages, most preferred first, such as "zh-Hans-CN". */
  languageTags: string[];
  country: string;
  decimalSeparator: string;
  groupingSeparator: string;
  uses24HourClock: boolean;
}

export interface LocaleService {
  region(): Region;
}
