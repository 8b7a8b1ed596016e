export type PhotoSource = 'camera' | 'gallery';

export interface Photos {
  /** Temporary addresses of what the user chose. Some pickers ignore the limit. */
  pick(source: PhotoSource, limit: number): Promise<string[] | 'denied'>;
  /** What the last `pick` would have given, had the system not ended the app while it was open. */
  pickedBeforeRestart(): Promise<string[]>;
  /**
   * Uses up a picked file to make an upright, small JPEG with no location data, in base64.
   * Gives null for what is no image, and rejects when there is no room to work.
   */
  toReportJpeg(uri: string): Promise<string | null>;
}
