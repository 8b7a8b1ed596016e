// The Kotlin and Swift halves of expo-print, expo-sharing and expo-intent-launcher.
import { randomUUID } from 'node:crypto';
import { Platform } from 'react-native';
import { disk } from '../disk';
import { pathOf, readBytes, writeBytes } from './fileSystem';

// Android's web view takes a page as base64 of up to 20 MiB, and shows a longer one blank.
const LONGEST_PAGE = Platform.OS === 'android' ? 15_500_000 : Infinity;

export default {
  /** The file gets a random name in the cache. Here it holds the page itself, for tests to read. */
  printToFileAsync: jest.fn(async ({ html }) => {
    const path = `${disk.cache}/${randomUUID()}.pdf`;
    writeBytes(path, Buffer.from(html.length > LONGEST_PAGE ? '' : html));
    return { uri: `file://${path}`, numberOfPages: 1 };
  }),

  shareAsync: jest.fn(async (uri: string) => {
    if (!uri.startsWith('file:')) throw new Error('Only local file URLs are supported.');
    await readBytes(pathOf(uri));
  }),

  startActivity:
    Platform.OS === 'android'
      ? jest.fn(async (_action: string, { data }) => {
          if (data.startsWith('file:')) throw new Error('FileUriExposedException');
          return { resultCode: 0 };
        })
      : undefined,
};
