import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { useLaunchTasks } from '@/hooks/use-launch-tasks';
import { SettingsContext } from '@/hooks/use-settings';
import { useSettingsQuery } from '@/store/api';

import { CaptureBar } from '../feedback/capture-bar';
import { Screen } from '../nav/screen';
import { FirstLaunchScreen } from '../settings/first-launch-screen';
import { QueryFallback } from '../ui/query-fallback';

/** A component of its own, because its hook renders again on every navigation. */
function LaunchTasks(): null {
  useLaunchTasks();
  return null;
}

function RouteStack(): ReactElement {
  return (
    <>
      <Stack screenOptions={{ headerShown: false, animation: 'slide_from_right' }}>
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="plans/[id]/review" options={{ animation: 'slide_from_bottom' }} />
      </Stack>
      <CaptureBar />
      <LaunchTasks />
    </>
  );
}

/** No route, and so no link from outside, is shown before the safety notice is accepted. */
export function WorkshopStack(): ReactElement | null {
  const query = useSettingsQuery();
  const settings = query.data;
  if (settings)
    return (
      <SettingsContext value={settings}>
        {settings.safetyAccepted ? <RouteStack /> : <FirstLaunchScreen />}
      </SettingsContext>
    );
  if (!query.error) return null;
  return (
    <Screen title="Sawrack" placement="alone">
      <QueryFallback query={query} />
    </Screen>
  );
}
