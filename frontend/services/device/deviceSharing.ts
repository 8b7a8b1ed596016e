import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';
import type { Sharing } from '../services';
import { fileAt } from './deviceFiles';

const FILE_TYPES = {
  pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
  calendar: { mimeType: 'text/calendar', UTI: 'com.apple.ical.ics' },
};

const GRANT_READ_URI_PERMISSION = 1;

const shareFile: Sharing['shareFile'] = (path, type) =>
  shareAsync(fileAt(path).uri, { ...FILE_TYPES[type], dialogTitle: 'Compartilhar' });

export const deviceSharing: Sharing = {
  shareFile,

  async shareText(message) {
    await Share.share({ message });
  },

  async openFile(path, type) {
    // iOS offers its viewers in the share sheet, which also serves an Android with no viewer.
    if (Platform.OS !== 'android') return shareFile(path, type);
    await startActivityAsync('android.intent.action.VIEW', {
      data: fileAt(path).contentUri,
      type: FILE_TYPES[type].mimeType,
      flags: GRANT_READ_URI_PERMISSION,
    }).catch(() => shareFile(path, type));
  },
};
