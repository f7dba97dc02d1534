import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';

import { BackupPreviewScreen } from '@/components/data/backup-preview-screen';
import { useStoreSelector } from '@/hooks/use-store';

export default function BackupPreviewRoute(): ReactElement {
  const file = useStoreSelector((state) => state.backup.file);
  return file ? <BackupPreviewScreen key={file.uri} file={file} /> : <Redirect href="/data" />;
}
