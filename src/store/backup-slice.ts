import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { PickedFile } from '@/device/device';

/** The file reaches the preview through the store. As a route parameter, a link from outside could name any file. */
export const backupSlice = createSlice({
  name: 'backup',
  initialState: { file: null as PickedFile | null },
  reducers: {
    setBackupFile: (_, { payload }: PayloadAction<PickedFile>) => ({ file: payload }),
  },
});

export const { setBackupFile } = backupSlice.actions;
