import { useIsFocused } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { capitalizeFirst } from '@/lib/text/phrases';

import { QueryFallback, type QueryState } from '../ui/query-fallback';
import { StatusView } from '../ui/status-view';
import { goToProjects } from './go-back';
import { Screen } from './screen';

interface RecordLoaderProps<Data> {
  /** Names the record to the maker, such as "project". */
  noun: string;
  /** `data` is null where the record does not exist. */
  query: QueryState & { data?: Data | null };
  children: (data: Data) => ReactElement;
}

/** Renders a screen once its record has loaded, and the loading, error and missing screens otherwise. */
export function RecordLoader<Data>({ noun, query, children }: RecordLoaderProps<Data>): ReactElement {
  const isFocused = useIsFocused();
  // A screen that deleted its own record keeps showing it while it slides away.
  const [lastData, setLastData] = useState(query.data);
  if (query.data && query.data !== lastData) setLastData(query.data);
  const data = query.data ?? (isFocused ? null : lastData);
  if (data) return children(data);

  return (
    <Screen title={capitalizeFirst(noun)}>
      {query.data === null ? (
        <StatusView
          icon="help-circle-outline"
          title={`This ${noun} no longer exists`}
          message="It was deleted, or replaced when a backup was restored."
          action={{ label: 'Go to Projects', onPress: goToProjects }}
        />
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  );
}
