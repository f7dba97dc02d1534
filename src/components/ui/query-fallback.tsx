import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RADIUS } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';

import { Column } from './layout';
import { StatusView } from './status-view';

export interface QueryState {
  error?: { message?: string };
  refetch: () => unknown;
}

export function Skeleton(): ReactElement {
  const styles = useStyles();
  return (
    <Column role="progressbar" aria-label="Loading">
      <View style={styles.block} />
      <View style={styles.block} />
      <View style={styles.block} />
    </Column>
  );
}

/** What stands in for a query's data: its error with a retry, or a skeleton while it loads. */
export function QueryFallback({ query }: { query: QueryState }): ReactElement {
  if (!query.error) return <Skeleton />;
  return (
    <StatusView
      icon="alert-circle-outline"
      tone="danger"
      title="Couldn’t load this"
      message={query.error.message ?? 'Please try again.'}
      action={{ label: 'Try again', icon: 'refresh', onPress: () => query.refetch() }}
    />
  );
}

const useStyles = createThemedStyles(({ tones }) => ({
  block: { height: 72, borderRadius: RADIUS.lg, backgroundColor: tones.neutral.tint },
}));
