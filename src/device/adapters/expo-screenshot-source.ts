import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { captureScreen } from 'react-native-view-shot';

import type { ScreenshotSource } from '../device';

const JPEG_QUALITY = 0.85;

/** The picker passes HEIC through and keeps GPS tags on Android; encoding the pixels again drops both. */
async function encodeAsJpeg(uri: string): Promise<string> {
  const image = await ImageManipulator.manipulate(uri).renderAsync();
  const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  return saved.uri;
}

function isPermissionError(error: unknown): boolean {
  return error instanceof Error && 'code' in error && String(error.code).includes('PERMISSION');
}

export const expoScreenshotSource: ScreenshotSource = {
  async pickImage() {
    try {
      const result = await launchImageLibraryAsync({ mediaTypes: 'images', exif: false });
      if (result.canceled) return { status: 'cancelled' };
      return { status: 'picked', uri: await encodeAsJpeg(result.assets[0].uri) };
    } catch (error) {
      if (isPermissionError(error)) return { status: 'denied' };
      throw error;
    }
  },

  // As a data URI the capture leaves no file behind, and iOS would give a file's path without its scheme.
  captureScreen: async () => encodeAsJpeg(await captureScreen({ format: 'png', result: 'data-uri' })),
};
