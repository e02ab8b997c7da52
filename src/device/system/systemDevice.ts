export interface PhoneBuild {
  /** "Google Pixel 8" */
  make: string;
  /** "15 (API 35)" */
  android: string;
}

export interface PhoneSystem {
  readBuild(): PhoneBuild;
  /** Opens the system's share sheet. It cannot tell whether anything was sent. */
  share(text: string): Promise<void>;
}
