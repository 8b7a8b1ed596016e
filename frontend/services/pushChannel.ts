export interface PushChannel {
  requestPermission(): Promise<boolean>;
}
