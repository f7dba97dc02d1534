import { router, usePathname } from 'expo-router';
import { useEffect, useState } from 'react';

import { sendQueuedFeedback } from '@/workflows/feedback';
import { findSessionToResume } from '@/workflows/sessions/session-records';

import { showErrorToast } from './toast';
import { useWorkshop } from './use-command';

/** Once per launch: retries queued feedback, and returns to the cutting session that was under way. */
export function useLaunchTasks(): void {
  const workshop = useWorkshop();
  const [launchPath] = useState(usePathname());

  useEffect(() => {
    // A message that cannot be sent stays in the outbox, where the feedback screen shows it.
    sendQueuedFeedback(workshop).catch(() => undefined);
    if (launchPath !== '/') return;
    findSessionToResume(workshop).then((session) => session && router.push(`/sessions/${session.id}`), showErrorToast);
  }, [workshop, launchPath]);
}
