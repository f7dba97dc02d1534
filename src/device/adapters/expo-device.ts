import NetInfo from '@react-native-community/netinfo';
import Constants from 'expo-constants';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import { Dimensions, Platform } from 'react-native';

import type { Device } from '../device';
import { expoFileStore } from './expo-file-store';
import { expoScreenshotSource } from './expo-screenshot-source';
import { expoShareSheet } from './expo-share-sheet';
import { createHttpFeedbackSender } from './http-feedback-sender';

// By default NetInfo polls a Google URL on iOS. This must run before its first use.
NetInfo.configure({ reachabilityShouldRun: () => false });

const feedbackUrl = process.env.EXPO_PUBLIC_FEEDBACK_URL;

export const expoDevice: Device = {
  databases: { openDatabase: (name) => openDatabaseAsync(name), deleteDatabase: (name) => deleteDatabaseAsync(name) },
  files: expoFileStore,
  shareSheet: expoShareSheet,
  screenshots: expoScreenshotSource,
  feedbackSender: feedbackUrl ? createHttpFeedbackSender(feedbackUrl) : null,

  async pickFile() {
    // Android greys out real CSV and JSON files under a narrower type, so the contents are judged instead.
    const result = await getDocumentAsync({ type: '*/*' });
    if (result.canceled) return null;
    const { uri, name, size } = result.assets[0];
    return { uri, name, byteCount: size ?? (await expoFileStore.getByteCount(uri)) };
  },

  // `isConnected` is null while unknown; a request is then worth an attempt.
  isOnline: async () => (await NetInfo.fetch()).isConnected !== false,
  computeSha256: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
  createId: () => randomUUID(),
  getTimestamp: () => new Date().toISOString(),

  getDiagnostics() {
    const { width, height } = Dimensions.get('screen');
    return {
      appVersion: Constants.expoConfig?.version ?? 'unknown',
      platform: Platform.OS,
      systemVersion: String(Platform.Version),
      screenSize: `${Math.round(width)} × ${Math.round(height)}`,
    };
  },
};
