import { LinearGradient } from 'expo-linear-gradient';
import { type ReactElement, useState } from 'react';
import { Image, StyleSheet } from 'react-native';

import { LIGHT_THEME, RADIUS, SPACING } from '@/constants/theme';
import { useCommand } from '@/hooks/use-command';
import { useSettings } from '@/hooks/use-settings';
import { acceptSafetyNotice } from '@/workflows/settings';

import { Screen } from '../nav/screen';
import { Button } from '../ui/button';
import { Flexible } from '../ui/layout';
import { Text } from '../ui/text';
import { SafetyCard } from './safety-card';
import { UnitCard } from './unit-card';

export function FirstLaunchScreen(): ReactElement {
  const [unit, setUnit] = useState(useSettings().unit);
  const { runTask } = useCommand();
  const acceptNotice = (): void => runTask((workshop) => acceptSafetyNotice(workshop, unit));
  return (
    <Screen
      title="Welcome"
      placement="alone"
      footer={<Button label="Accept and start" isLarge onPress={acceptNotice} />}
    >
      <LinearGradient colors={LIGHT_THEME.gradients.brand} style={styles.banner}>
        <Image source={require('@/assets/images/logo.png')} style={styles.logo} aria-hidden />
        <Flexible>
          <Text variant="display" style={styles.bannerText}>
            Sawrack
          </Text>
          <Text style={styles.bannerText}>
            Plan your cuts and use up your offcuts. No account, and your work stays on this device.
          </Text>
        </Flexible>
      </LinearGradient>
      <SafetyCard />
      <UnitCard unit={unit} onChange={setUnit} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    padding: SPACING.lg,
    paddingVertical: SPACING.xl,
    borderRadius: RADIUS.xl,
  },
  logo: { width: 80, height: 80 },
  bannerText: { color: LIGHT_THEME.onFill },
});
