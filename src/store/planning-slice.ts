import { createAction, createAsyncThunk, createReducer } from '@reduxjs/toolkit';

import { describeError } from '@/lib/text/describe-error';
import { TaskCancelledError } from '@/planner/run-in-slices';
import type { WorkflowContext } from '@/workflows/context';
import { generatePlans, type GenerateRequest } from '@/workflows/plans/generate-plans';

/** Each report renders, which takes time from the search. */
const PROGRESS_INCREMENT = 0.05;

interface PlanningState {
  projectId: string | null;
  /** Identifies the run under way. Starting another cancels it. */
  activeRequestId: string | null;
  progress: number;
  isCancelRequested: boolean;
  errorMessage: string | null;
}

const INITIAL_STATE: PlanningState = {
  projectId: null,
  activeRequestId: null,
  progress: 0,
  isCancelRequested: false,
  errorMessage: null,
};

export const cancelPlanning = createAction('planning/cancel');
const reportProgress = createAction<number>('planning/progress');

/** Fulfils with the error message, or with null after success or cancellation. */
export const startPlanning = createAsyncThunk<
  string | null,
  GenerateRequest,
  { state: { planning: PlanningState }; extra: WorkflowContext }
>('planning/run', async (request, { dispatch, getState, extra, requestId }) => {
  try {
    await generatePlans(extra, request, {
      isCancelled: () => getState().planning.isCancelRequested || getState().planning.activeRequestId !== requestId,
      onProgress(progress) {
        if (progress >= getState().planning.progress + PROGRESS_INCREMENT) dispatch(reportProgress(progress));
      },
    });
    return null;
  } catch (error) {
    return error instanceof TaskCancelledError ? null : describeError(error);
  }
});

export const planningReducer = createReducer(INITIAL_STATE, (builder) =>
  builder
    .addCase(startPlanning.pending, (_, { meta }) => ({
      ...INITIAL_STATE,
      projectId: meta.arg.projectId,
      activeRequestId: meta.requestId,
    }))
    .addCase(startPlanning.fulfilled, (state, { meta, payload }) =>
      state.activeRequestId === meta.requestId ? { ...state, activeRequestId: null, errorMessage: payload } : state,
    )
    .addCase(reportProgress, (state, { payload }) => ({ ...state, progress: payload }))
    .addCase(cancelPlanning, (state) => ({ ...state, isCancelRequested: true, errorMessage: null })),
);
