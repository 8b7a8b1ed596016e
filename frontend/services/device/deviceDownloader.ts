import { File } from 'expo-file-system';
import type { Downloader } from '../downloader';
import { replaceFile } from './deviceFiles';

export const deviceDownloader: Downloader = {
  downloadPdf: (url, path) => replaceFile(path, (partial) => File.downloadFileAsync(url, partial)),
};
