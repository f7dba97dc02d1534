import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { useDialogs } from '@/hooks/use-dialogs';
import { useWhileFocused } from '@/hooks/use-while-focused';
import { formatDate } from '@/lib/text/dates';
import { formatCount } from '@/lib/text/phrases';
import type { Project } from '@/model/project';
import { useIsBackupDueQuery, useProjectsQuery } from '@/store/api';
import type { ProjectListItem, SearchMatch } from '@/workflows/projects/list-projects';

import { KIND_ICONS } from '../materials/describe-material';
import { VirtualRowGroup } from '../nav/screen';
import { ScreenFrame } from '../nav/screen-frame';
import { Badge } from '../ui/badge';
import { type Action, IconButton } from '../ui/button';
import { ItemRow } from '../ui/item-row';
import { Column, Row } from '../ui/layout';
import { Notice } from '../ui/notice';
import { QueryFallback } from '../ui/query-fallback';
import { SearchField } from '../ui/search-field';
import { StatusView } from '../ui/status-view';
import { Caption, Text } from '../ui/text';
import { PROJECT_STATUS_BADGES } from './project-status';
import { useProjectMenu } from './use-project-menu';

const NEW_PROJECT: Action = { label: 'New project', icon: 'add', onPress: () => router.navigate('/projects/new') };
const MATCH_LABELS: Record<SearchMatch['field'], string> = { name: 'Name', part: 'Part', notes: 'Notes' };

function ProjectRow({
  item,
  onShowMenu,
}: {
  item: ProjectListItem;
  onShowMenu: (project: Project) => void;
}): ReactElement {
  const { project, materialName, match } = item;
  return (
    <ItemRow
      icon={KIND_ICONS[project.kind]}
      title={project.name}
      onPress={() => router.navigate(`/projects/${project.id}`)}
      accessory={
        <IconButton
          label={`Actions for ${project.name}`}
          icon="ellipsis-vertical"
          onPress={() => onShowMenu(project)}
        />
      }
    >
      <Column gap="xs">
        <Caption numberOfLines={1}>{materialName}</Caption>
        <Row wraps>
          <Badge {...PROJECT_STATUS_BADGES[project.status]} />
          <Caption>{formatDate(project.updatedAt)}</Caption>
        </Row>
        {match && (
          <Text variant="label" color="brand" numberOfLines={2}>
            {MATCH_LABELS[match.field]}: {match.text}
          </Text>
        )}
      </Column>
    </ItemRow>
  );
}

function BackupReminder(): ReactElement | null {
  if (!useIsBackupDueQuery(useWhileFocused(undefined)).data) return null;
  return (
    <Notice
      icon="shield-outline"
      message="Your recent work exists only on this device."
      action={{ label: 'Back it up', onPress: () => router.navigate('/data') }}
    />
  );
}

function NoProjects({ isSearching }: { isSearching: boolean }): ReactElement {
  if (isSearching)
    return (
      <StatusView
        icon="search-outline"
        title="No matches"
        message="Search looks through project names, part labels and notes."
      />
    );
  return (
    <StatusView
      icon="hammer-outline"
      title="No projects yet"
      message="List the parts you need, and Sawrack works out how to cut them from the least stock."
      action={NEW_PROJECT}
    />
  );
}

export function ProjectsScreen(): ReactElement {
  const [searchText, setSearchText] = useState('');
  const query = useProjectsQuery(useWhileFocused(searchText));
  const { showMenu } = useDialogs();
  const listMenuOptions = useProjectMenu();
  const items = query.error ? undefined : query.data;
  const hasItems = items !== undefined && items.length > 0;
  const showProjectMenu = (project: Project): void => showMenu(project.name, listMenuOptions(project));

  return (
    <ScreenFrame
      title="Projects"
      caption={items && formatCount(items.length, 'project')}
      placement="tab"
      floatingAction={hasItems && NEW_PROJECT}
    >
      <VirtualRowGroup
        items={items ?? []}
        keyExtractor={({ project }) => project.id}
        renderItem={(item) => <ProjectRow item={item} onShowMenu={showProjectMenu} />}
        header={
          <Column>
            <SearchField label="Search projects" onSearch={setSearchText} />
            <BackupReminder />
          </Column>
        }
        trailer={items ? !hasItems && <NoProjects isSearching={searchText !== ''} /> : <QueryFallback query={query} />}
      />
    </ScreenFrame>
  );
}
