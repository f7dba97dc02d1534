import type { Tone } from '@/constants/theme';
import type { Project } from '@/model/project';

export const PROJECT_STATUS_BADGES: Record<Project['status'], { label: string; tone: Tone }> = {
  draft: { label: 'Draft', tone: 'neutral' },
  planned: { label: 'Planned', tone: 'brand' },
  cutting: { label: 'Cutting', tone: 'warning' },
  paused: { label: 'Paused', tone: 'warning' },
  completed: { label: 'Completed', tone: 'success' },
};
