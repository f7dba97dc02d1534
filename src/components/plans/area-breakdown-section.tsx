import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/hooks/use-theme';
import { formatExactArea } from '@/lib/length/format-length';
import { computeAreaBreakdown, REGION_LABELS } from '@/lib/plan/area-breakdown';
import type { LayoutView } from '@/lib/plan/layout-view';

import { RowGroup } from '../ui/card';
import { FactRow } from '../ui/fact-row';
import { Section } from '../ui/section';

/** `views` must not be empty. The swatches double as the key to the drawings. */
export function AreaBreakdownSection({ views }: { views: LayoutView[] }): ReactElement {
  const { drawing } = useTheme();
  const [{ material }] = views;
  const breakdown = computeAreaBreakdown(views);
  return (
    <Section title="It adds up">
      <RowGroup>
        {REGION_LABELS.map(([type, label]) => (
          <FactRow
            key={type}
            label={label}
            value={formatExactArea(breakdown[type], material)}
            leading={<View style={[styles.swatch, { backgroundColor: drawing[type], borderColor: drawing.outline }]} />}
          />
        ))}
        <FactRow label="Stock" value={formatExactArea(breakdown.stock, material)} isTotal />
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  swatch: { width: 14, height: 14, borderRadius: 3, borderWidth: 1 },
});
