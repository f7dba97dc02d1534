import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** Kept outside the form, which closes while the maker goes to capture another screen. */
export interface FeedbackDraft {
  message: string;
  email: string;
  includeDiagnostics: boolean;
  screenshotUris: string[];
  isCapturing: boolean;
}

const EMPTY_DRAFT: FeedbackDraft = {
  message: '',
  email: '',
  includeDiagnostics: false,
  screenshotUris: [],
  isCapturing: false,
};

export const feedbackSlice = createSlice({
  name: 'feedback',
  initialState: EMPTY_DRAFT,
  reducers: {
    updateFeedbackDraft: (draft, { payload }: PayloadAction<Partial<FeedbackDraft>>) => ({ ...draft, ...payload }),
    clearFeedbackDraft: () => EMPTY_DRAFT,
  },
});

export const { updateFeedbackDraft, clearFeedbackDraft } = feedbackSlice.actions;
