import type { ReactElement } from 'react';

import { useRecordHistoryQuery } from '@/store/api';

import { ExpandableRows } from '../ui/expandable-rows';
import { Section } from '../ui/section';
import { EventRow } from './event-row';

/** One record's own audit events, with old and new values. */
export function RecordHistory({ entityId }: { entityId: string }): ReactElement | null {
  const { data: events } = useRecordHistoryQuery(entityId);
  if (!events?.length) return null;
  return (
    <Section title="History">
      <ExpandableRows
        items={events}
        initialCount={3}
        renderItem={(event) => <EventRow key={event.id} event={event} />}
      />
    </Section>
  );
}
