import '@expo/metro-runtime';
import './stand-ins/covered-screens.css';

import { registerRootComponent } from 'expo';
import { getInitialURL } from 'expo-linking';
import { ExpoRoot } from 'expo-router';
import { type ReactElement, useEffect, useState } from 'react';
import { Platform } from 'react-native';

import { expoDevice } from '@/device/adapters/expo-device';
import type { Device } from '@/device/device';
import { DeviceContext } from '@/hooks/use-device';
import { listMaterials } from '@/workflows/materials';
import { openWorkshop } from '@/workflows/open-workshop';

import { seedSampleWorkshop } from './sample-workshop';
import { browserFileStore } from './stand-ins/browser-file-store';
import { browserShareSheet } from './stand-ins/browser-share-sheet';
import { fakeFeedbackSender } from './stand-ins/fake-feedback-sender';

const routes = require.context('../src/app');

const device: Device = {
  ...expoDevice,
  ...(Platform.OS === 'web' && { files: browserFileStore, shareSheet: browserShareSheet }),
  feedbackSender: expoDevice.feedbackSender ?? fakeFeedbackSender,
};

/** Opening the app with `?sample` in its address fills an empty workshop with sample data. */
async function seedIfRequested(): Promise<void> {
  if (!/[?&]sample\b/.test((await getInitialURL()) ?? '')) return;
  const workshop = await openWorkshop(device);
  if ((await listMaterials(workshop)).length === 0) await seedSampleWorkshop(workshop);
  await workshop.repository.close();
}

function DevRoot(): ReactElement | null {
  const [isReady, setIsReady] = useState(false);
  useEffect(() => void seedIfRequested().finally(() => setIsReady(true)), []);
  if (!isReady) return null;
  return (
    <DeviceContext value={device}>
      <ExpoRoot context={routes} />
    </DeviceContext>
  );
}

registerRootComponent(DevRoot);
