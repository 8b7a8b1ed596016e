import AsyncStorage from '@react-native-async-storage/async-storage';
import { openBrowserAsync } from 'expo-web-browser';
import { createServerClient } from '../serverClient';
import type { Services } from '../services';
import { deviceDownloader } from './deviceDownloader';
import { deviceFiles } from './deviceFiles';
import { DeviceHtmlView } from './DeviceHtmlView';
import { devicePhotos } from './devicePhotos';
import { devicePrinter } from './devicePrinter';
import { deviceSharing } from './deviceSharing';

export function createDeviceServices(apiUrl: string | undefined): Services {
  if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL was not set when the app was bundled.');
  return {
    server: createServerClient(apiUrl),
    keyValues: AsyncStorage,
    files: deviceFiles,
    photos: devicePhotos,
    printer: devicePrinter,
    sharing: deviceSharing,
    downloader: deviceDownloader,
    openInBrowser: openBrowserAsync,
    HtmlView: DeviceHtmlView,
  };
}
