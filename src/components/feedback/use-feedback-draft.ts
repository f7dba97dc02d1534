import { useStoreDispatch, useStoreSelector } from '@/hooks/use-store';
import { type FeedbackDraft, updateFeedbackDraft } from '@/store/feedback-slice';
import type { WorkflowContext } from '@/workflows/context';
import { assertScreenshotWithinLimit } from '@/workflows/feedback';

interface DraftEditor {
  draft: FeedbackDraft;
  updateDraft: (changes: Partial<FeedbackDraft>) => void;
  attachScreenshot: (workshop: WorkflowContext, uri: string) => Promise<void>;
}

export function useFeedbackDraft(): DraftEditor {
  const dispatch = useStoreDispatch();
  const draft = useStoreSelector((state) => state.feedback);
  const updateDraft = (changes: Partial<FeedbackDraft>): void => void dispatch(updateFeedbackDraft(changes));

  async function attachScreenshot(workshop: WorkflowContext, uri: string): Promise<void> {
    await assertScreenshotWithinLimit(workshop, uri);
    updateDraft({ screenshotUris: [...draft.screenshotUris, uri] });
  }
  return { draft, updateDraft, attachScreenshot };
}
