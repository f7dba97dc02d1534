import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useCommand } from '@/hooks/use-command';
import { useDevice } from '@/hooks/use-device';
import { useSettings } from '@/hooks/use-settings';
import { setPreferredUnit } from '@/workflows/settings';

import { BackupActions } from '../data/backup-actions';
import { Screen } from '../nav/screen';
import { RowGroup } from '../ui/card';
import { ItemRow } from '../ui/item-row';
import { Section } from '../ui/section';
import { Caption } from '../ui/text';
import { SafetyCard } from './safety-card';
import { UnitCard } from './unit-card';

export function SettingsScreen(): ReactElement {
  const { unit } = useSettings();
  const { runTask } = useCommand();
  const { appVersion } = useDevice().getDiagnostics();
  return (
    <Screen title="Settings" placement="tab">
      <UnitCard unit={unit} onChange={(newUnit) => runTask((workshop) => setPreferredUnit(workshop, newUnit))} />
      <RowGroup>
        <ItemRow
          icon="albums-outline"
          title="Materials"
          caption="Kerf, trim and grain"
          onPress={() => router.navigate('/materials')}
        />
        <ItemRow
          icon="shield-checkmark-outline"
          title="Your data"
          caption="What is stored, and restore points"
          onPress={() => router.navigate('/data')}
        />
        <ItemRow
          icon="chatbubble-ellipses-outline"
          title="Send feedback"
          caption="Never includes your projects"
          onPress={() => router.navigate('/feedback')}
        />
      </RowGroup>
      <Section title="Backups">
        <BackupActions />
      </Section>
      <SafetyCard />
      <Caption isCentered>Sawrack {appVersion}</Caption>
    </Screen>
  );
}
