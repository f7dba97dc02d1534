import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { describeOffcutSaving, listPlanFigures } from '@/lib/plan/plan-summary';
import type { Plan } from '@/model/plan';

import { Row } from '../ui/layout';
import { Notice } from '../ui/notice';
import { Text } from '../ui/text';

export function PlanFigures({ plan, unplacedCount }: { plan: Plan; unplacedCount: number }): ReactElement {
  return (
    <Row wraps style={styles.figures}>
      {listPlanFigures(plan, unplacedCount).map(({ label, value }) => (
        <View key={label}>
          <Text variant="micro" color="neutral">
            {label}
          </Text>
          <Text variant="figure">{value}</Text>
        </View>
      ))}
    </Row>
  );
}

export function OffcutSaving({ plan }: { plan: Plan }): ReactElement | null {
  const saving = describeOffcutSaving(plan);
  const savesStock = (plan.newStockCountWithoutOffcuts ?? Infinity) > plan.newStockCount;
  return saving === null ? null : (
    <Notice tone={savesStock ? 'success' : 'neutral'} icon="leaf-outline" message={saving} />
  );
}

const styles = StyleSheet.create({
  figures: { justifyContent: 'space-between' },
});
