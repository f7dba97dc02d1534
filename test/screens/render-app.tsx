import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import type { PropsWithChildren, ReactElement } from 'react';

import type { Device } from '@/device/device';
import { DeviceContext } from '@/hooks/use-device';

/** In fake time, which passes only while a test waits. */
const WAIT_OPTIONS = { timeout: 60_000 };

/** Renders the real routes on `device`. */
export function renderApp(device: Device, initialUrl = '/'): void {
  function DeviceProvider({ children }: PropsWithChildren): ReactElement {
    return <DeviceContext value={device}>{children}</DeviceContext>;
  }
  renderRouter('src/app', { wrapper: DeviceProvider, initialUrl });
}

export async function tapButton(name: string | RegExp): Promise<void> {
  const [button] = await screen.findAllByRole('button', { name, disabled: false }, WAIT_OPTIONS);
  await act(async () => fireEvent.press(button));
}

export async function fillField(label: string, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label, {}, WAIT_OPTIONS), text);
}

export async function expectText(text: string | RegExp): Promise<void> {
  expect((await screen.findAllByText(text, {}, WAIT_OPTIONS))[0]).toBeOnTheScreen();
}
