import { createContext, use, useState } from 'react';

import { expoDevice } from '@/device/adapters/expo-device';
import type { Device } from '@/device/device';

/** An entry point may provide another device above the router. */
export const DeviceContext = createContext<Device>(expoDevice);

export function useDevice(): Device {
  return use(DeviceContext);
}

/** An ID made when a form opens, so that saving twice creates one record. */
export function useNewId(): string {
  const { createId } = useDevice();
  return useState(createId)[0];
}
