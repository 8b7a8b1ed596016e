import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { DownloadProgress } from '../../services/downloader';

/** The downloads under way, by book. They end with the app, so this is not saved. */
export const bookDownloadsSlice = createSlice({
  name: 'bookDownloads',
  initialState: {} as Record<string, DownloadProgress>,
  reducers: {
    downloadAdvanced(downloads, { payload }: PayloadAction<{ id: string } & DownloadProgress>) {
      const { id, ...progress } = payload;
      downloads[id] = progress;
    },
    downloadEnded(downloads, { payload: id }: PayloadAction<string>) {
      delete downloads[id];
    },
  },
});

export const { downloadAdvanced, downloadEnded } = bookDownloadsSlice.actions;
