import type { ShareSheet } from '@/device/device';

const PRINT_FRAME_ID = 'print-frame';

/** Stands in for expo-sharing and expo-print: text is downloaded, and a PDF opens the print dialog. */
export const browserShareSheet: ShareSheet = {
  async shareText(fileName, mimeType, text) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    link.download = fileName;
    link.click();
  },

  async sharePdf(fileName, { html }) {
    document.getElementById(PRINT_FRAME_ID)?.remove();
    const frame = Object.assign(document.createElement('iframe'), {
      id: PRINT_FRAME_ID,
      title: fileName,
      srcdoc: html,
      hidden: true,
    });
    frame.onload = () => frame.contentWindow?.print();
    document.body.append(frame);
  },
};
