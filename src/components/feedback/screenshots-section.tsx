import { type ReactElement, useState } from 'react';
import { Image, StyleSheet } from 'react-native';

import { RADIUS } from '@/constants/theme';
import { useCommand } from '@/hooks/use-command';
import { MAX_SCREENSHOT_COUNT } from '@/model/limits';
import type { WorkflowContext } from '@/workflows/context';

import { goBack } from '../nav/go-back';
import { Button, ButtonRow } from '../ui/button';
import { Card } from '../ui/card';
import { Column } from '../ui/layout';
import { Notice } from '../ui/notice';
import { Section } from '../ui/section';
import { useFeedbackDraft } from './use-feedback-draft';

export function ScreenshotsSection(): ReactElement {
  const { runTask } = useCommand();
  const { draft, updateDraft, attachScreenshot } = useFeedbackDraft();
  const [isPickerDenied, setIsPickerDenied] = useState(false);
  const { screenshotUris } = draft;
  const isFull = screenshotUris.length >= MAX_SCREENSHOT_COUNT;

  async function pickImage(workshop: WorkflowContext): Promise<void> {
    const result = await workshop.device.screenshots.pickImage();
    if (result.status === 'denied') setIsPickerDenied(true);
    if (result.status === 'picked') await attachScreenshot(workshop, result.uri);
  }

  function startCapture(): void {
    updateDraft({ isCapturing: true });
    goBack();
  }

  return (
    <Section
      title="Screenshots"
      caption={`Up to ${MAX_SCREENSHOT_COUNT}. They can show your projects, so look at each one.`}
    >
      <Card>
        {screenshotUris.map((uri, index) => (
          <Column key={uri} gap="none">
            <Image
              source={{ uri }}
              alt={`Screenshot ${index + 1}`}
              aria-label={`Screenshot ${index + 1}`}
              resizeMode="contain"
              style={styles.preview}
            />
            <Button
              label={`Remove screenshot ${index + 1}`}
              variant="dangerLink"
              onPress={() => updateDraft({ screenshotUris: screenshotUris.filter((other) => other !== uri) })}
            />
          </Column>
        ))}
        {isPickerDenied && (
          <Notice message="Sawrack isn’t allowed to open your photos. You can still send your message." />
        )}
        <ButtonRow>
          <Button
            label="Pick a photo"
            variant="secondary"
            isDisabled={isFull || isPickerDenied}
            onPress={() => runTask(pickImage)}
          />
          <Button label="Capture a screen" variant="secondary" isDisabled={isFull} onPress={startCapture} />
        </ButtonRow>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  preview: { width: '100%', height: 280, borderRadius: RADIUS.sm },
});
