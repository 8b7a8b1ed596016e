export type PhotoSource = 'camera' | 'gallery';

export const MAX_PHOTO_BYTES = 250_000;

export interface Photos {
  /** Temporary addresses of what the user chose. Some pickers ignore the limit. */
  pick(source: PhotoSource, limit: number): Promise<string[] | 'denied'>;
  /** What the last `pick` would have given, had the system not ended the app while it was open. */
  pickedBeforeRestart(): Promise<string[]>;
  /**
   * Makes an upright, small JPEG with no location data, in base64. A picked file is used up.
   * Gives null for what is no image, and rejects when there is no room to work.
   */
  toReportJpeg(uri: string, maxBytes?: number): Promise<string | null>;
}
