import { router, usePathname } from 'expo-router';
import { useEffect, useState } from 'react';

import { sendQueuedFeedback } from '@/workflows/feedback';
import { findSessionToResume } from '@/workflows/sessions/session-records';

import { showErrorToast } from './toast';
import { useWorkshop } from './use-command';

/** Once per launch: retries queued feedback, clears the cache and returns to the active cutting session. */
export function useLaunchTasks(): void {
  const workshop = useWorkshop();
  const [launchPath] = useState(usePathname());

  useEffect(() => {
    // A message that cannot be sent stays in the outbox, where the feedback screen shows it.
    sendQueuedFeedback(workshop).catch(() => undefined);
    // Copies from earlier exports and imports are no longer needed, and the next launch tries again.
    workshop.device.files.clearCache().catch(() => undefined);
    if (launchPath !== '/') return;
    findSessionToResume(workshop).then((session) => session && router.push(`/sessions/${session.id}`), showErrorToast);
  }, [workshop, launchPath]);
}
