import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import type { ShareSheet } from '../device';

/** The file stays in the cache afterwards, because the receiving app may read it after the sheet closes. */
function getExportFile(fileName: string): File {
  const directory = new Directory(Paths.cache, 'Exports');
  directory.create({ idempotent: true });
  return new File(directory, fileName);
}

export const expoShareSheet: ShareSheet = {
  async shareText(fileName, mimeType, text) {
    const file = getExportFile(fileName);
    file.create({ overwrite: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType, dialogTitle: fileName });
  },

  async sharePdf(fileName, { html, pageSize, margin }) {
    const margins = { top: margin, right: margin, bottom: margin, left: margin };
    const printed = await printToFileAsync({ html, ...pageSize, margins });
    // expo-print names its file with a UUID.
    const file = getExportFile(fileName);
    await new File(printed.uri).move(file, { overwrite: true });
    await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf', dialogTitle: fileName });
  },
};
