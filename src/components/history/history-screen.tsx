import { type ReactElement, useState } from 'react';

import { useWhileFocused } from '@/hooks/use-while-focused';
import { useHistoryInfiniteQuery } from '@/store/api';
import type { HistoryFilter } from '@/workflows/history';

import { VirtualRowGroup } from '../nav/screen';
import { ScreenFrame } from '../nav/screen-frame';
import { Column } from '../ui/layout';
import { QueryFallback } from '../ui/query-fallback';
import { SearchField } from '../ui/search-field';
import { SegmentedControl } from '../ui/segmented-control';
import { StatusView } from '../ui/status-view';
import { EventRow } from './event-row';

const SCOPE_LABELS: Record<HistoryFilter['scope'], string> = { everything: 'Everything', sessions: 'Cutting sessions' };

function NoEntries({ isSearching }: { isSearching: boolean }): ReactElement {
  if (isSearching)
    return (
      <StatusView
        icon="search-outline"
        title="No matches"
        message="Try a project, a part, a material or an offcut’s code."
      />
    );
  return (
    <StatusView
      icon="time-outline"
      title="Nothing here yet"
      message="Choose a plan and start cutting, and it shows up here."
    />
  );
}

export function HistoryScreen(): ReactElement {
  const [searchText, setSearchText] = useState('');
  const [scope, setScope] = useState<HistoryFilter['scope']>('everything');
  const query = useHistoryInfiniteQuery(useWhileFocused({ searchText, scope }));
  const events = query.error ? undefined : query.data?.pages.flat();
  return (
    <ScreenFrame title="History" placement="tab">
      <VirtualRowGroup
        items={events ?? []}
        keyExtractor={(event) => event.id}
        renderItem={(event) => <EventRow event={event} />}
        onEndReached={() => query.hasNextPage && void query.fetchNextPage()}
        header={
          <Column>
            <SearchField label="Search history" onSearch={setSearchText} />
            <SegmentedControl label="Show" options={SCOPE_LABELS} value={scope} onChange={setScope} />
          </Column>
        }
        trailer={
          events ? (
            events.length === 0 && <NoEntries isSearching={searchText !== ''} />
          ) : (
            <QueryFallback query={query} />
          )
        }
      />
    </ScreenFrame>
  );
}
