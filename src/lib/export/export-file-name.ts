import { truncateText } from '../text/phrases';

/** Leaves room for the rest within 255 bytes, at three bytes a character. */
const MAX_TITLE_LENGTH = 60;
const UNSAFE_CHARACTERS = /[\u0000-\u001f<>:"/\\|?*%#[\]^]/g;

export function getExportFileName(projectName: string, extension: 'pdf' | 'csv'): string {
  const title = projectName
    .replace(UNSAFE_CHARACTERS, ' ')
    .replace(/\s+/g, ' ')
    .replace(/^[. ]+/, '')
    .trim();
  return `${truncateText(title || 'Sawrack', MAX_TITLE_LENGTH)} cut plan.${extension}`;
}
