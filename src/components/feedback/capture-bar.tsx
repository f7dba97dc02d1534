import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { OVERLAY_SHADOW, RADIUS, SPACING } from '@/constants/theme';
import { useCommand } from '@/hooks/use-command';
import { createThemedStyles } from '@/hooks/use-theme';
import type { WorkflowContext } from '@/workflows/context';

import { Button, IconButton } from '../ui/button';
import { Flexible, Row } from '../ui/layout';
import { Text } from '../ui/text';
import { useFeedbackDraft } from './use-feedback-draft';

/** Long enough for the bar to leave the screen before the picture is taken. */
const HIDE_DELAY_MS = 150;
/** Clears the tab bar, a pinned footer and the floating button. */
const BOTTOM_OFFSET = 144;

/** Floats over the app while the maker goes to the screen that their feedback is about. */
export function CaptureBar(): ReactElement | null {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const { runTask } = useCommand();
  const { draft, updateDraft, attachScreenshot } = useFeedbackDraft();
  if (!draft.isCapturing) return null;

  function returnToForm(): void {
    updateDraft({ isCapturing: false });
    router.navigate('/feedback');
  }

  async function captureScreen(workshop: WorkflowContext): Promise<void> {
    updateDraft({ isCapturing: false });
    await new Promise((resolve) => setTimeout(resolve, HIDE_DELAY_MS));
    await attachScreenshot(workshop, await workshop.device.screenshots.captureScreen());
  }

  return (
    <Row style={[styles.bar, { bottom: bottom + BOTTOM_OFFSET }]}>
      <Flexible>
        <Text variant="label">Open the screen to capture</Text>
      </Flexible>
      <Button
        label="Capture"
        icon="camera-outline"
        onPress={() => runTask((workshop) => captureScreen(workshop).finally(returnToForm))}
      />
      <IconButton label="Cancel capture" icon="close" onPress={returnToForm} />
    </Row>
  );
}

const useStyles = createThemedStyles(({ card, tones }) => ({
  bar: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    paddingVertical: SPACING.sm,
    paddingLeft: SPACING.lg,
    borderRadius: RADIUS.lg,
    borderWidth: 1,
    borderColor: tones.brand.ink,
    backgroundColor: card,
    boxShadow: OVERLAY_SHADOW,
  },
}));
