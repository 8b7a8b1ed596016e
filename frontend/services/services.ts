import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage';
import type { ComponentType } from 'react';
import type { Billing } from './billing';
import type { Downloader } from './downloader';
import type { FileStore } from './fileStore';
import type { HtmlViewProps } from './htmlView';
import type { Photos } from './photos';
import type { PushChannel } from './pushChannel';
import type { ServerClient } from './serverClient';

export interface Printer {
  /** Saves an A4 PDF of the page under a storage path. */
  printToPdf(html: string, path: string): Promise<void>;
}

type FileType = 'pdf' | 'calendar';

export interface Sharing {
  shareText(text: string): Promise<void>;
  shareFile(path: string, type: FileType): Promise<void>;
  /** Hands a stored file to the phone's own viewer. */
  openFile(path: string, type: FileType): Promise<void>;
}

/** Everything the app needs from outside itself. An entry point builds it and hands it in. */
export interface Services {
  server: ServerClient;
  keyValues: Pick<AsyncStorageStatic, 'getItem' | 'setItem'>;
  files: FileStore;
  photos: Photos;
  printer: Printer;
  sharing: Sharing;
  downloader: Downloader;
  openInBrowser(url: string): Promise<unknown>;
  HtmlView: ComponentType<HtmlViewProps>;
  billing?: Billing;
  push?: PushChannel;
}
