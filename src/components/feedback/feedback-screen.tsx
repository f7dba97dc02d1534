import { type ReactElement, useState } from 'react';
import { z } from 'zod';

import { useCommand } from '@/hooks/use-command';
import { useDevice } from '@/hooks/use-device';
import { useStoreDispatch } from '@/hooks/use-store';
import { type Diagnostics, feedbackPayloadSchema } from '@/model/feedback';
import { clearFeedbackDraft } from '@/store/feedback-slice';
import type { WorkflowContext } from '@/workflows/context';
import { submitFeedback } from '@/workflows/feedback';

import { goBack } from '../nav/go-back';
import { Screen } from '../nav/screen';
import { Button } from '../ui/button';
import { Card } from '../ui/card';
import { StatusView } from '../ui/status-view';
import { SwitchRow } from '../ui/switch-row';
import { TextField } from '../ui/text-field';
import { OutboxSection, showDeliveryStatus } from './outbox-section';
import { ScreenshotsSection } from './screenshots-section';
import { useFeedbackDraft } from './use-feedback-draft';

function describeDiagnostics({ appVersion, platform, systemVersion, screenSize }: Diagnostics): string {
  return `Only this: Sawrack ${appVersion}, ${platform} ${systemVersion}, screen ${screenSize}`;
}

export function FeedbackScreen(): ReactElement {
  const device = useDevice();
  const dispatch = useStoreDispatch();
  const { runTask, isRunning } = useCommand();
  const { draft, updateDraft } = useFeedbackDraft();
  const [id, setId] = useState(device.createId);
  const [areErrorsShown, setAreErrorsShown] = useState(false);
  const { includeDiagnostics, screenshotUris } = draft;
  const fields = { message: draft.message.trim(), email: draft.email.trim() || null };
  const { error } = feedbackPayloadSchema.safeParse({ ...fields, diagnostics: null });
  const fieldErrors = error && areErrorsShown ? z.flattenError(error).fieldErrors : {};

  async function sendMessage(workshop: WorkflowContext): Promise<void> {
    setAreErrorsShown(error !== undefined);
    if (error) return;
    showDeliveryStatus(await submitFeedback(workshop, { id, ...fields, includeDiagnostics, screenshotUris }));
    dispatch(clearFeedbackDraft());
    setId(device.createId());
  }

  if (!device.feedbackSender) {
    return (
      <Screen title="Feedback">
        <StatusView
          icon="chatbubble-ellipses-outline"
          tone="neutral"
          title="Feedback isn’t set up"
          message="This build of Sawrack has no address to send it to."
          action={{ label: 'Back to Settings', onPress: goBack }}
        />
        <OutboxSection />
      </Screen>
    );
  }
  return (
    <Screen
      title="Feedback"
      caption="Only what you see here is sent"
      hasFields
      footer={
        <Button
          label={isRunning ? 'Sending…' : 'Send'}
          isLarge
          isBusy={isRunning}
          onPress={() => runTask(sendMessage)}
        />
      }
    >
      <OutboxSection />
      <Card>
        <TextField
          label="Message"
          multiline
          value={draft.message}
          onChangeText={(message) => updateDraft({ message })}
          error={fieldErrors.message?.[0]}
        />
        <TextField
          label="E-mail (optional)"
          inputMode="email"
          autoCapitalize="none"
          autoCorrect={false}
          value={draft.email}
          onChangeText={(email) => updateDraft({ email })}
          error={fieldErrors.email?.[0]}
          hint="Only if you would like a reply."
        />
        <SwitchRow
          label="Include diagnostics"
          caption={describeDiagnostics(device.getDiagnostics())}
          value={includeDiagnostics}
          onChange={(value) => updateDraft({ includeDiagnostics: value })}
        />
      </Card>
      <ScreenshotsSection />
    </Screen>
  );
}
