import { foldText } from '@/model/fold-text';
import type { Project } from '@/model/project';

import { runQuery, type WorkflowContext } from '../context';

const EXCERPT_LEAD_LENGTH = 20;

export interface SearchMatch {
  field: 'name' | 'part' | 'notes';
  text: string;
}

export interface ProjectListItem {
  project: Project;
  materialName: string;
  /** Null where nothing was searched for. */
  match: SearchMatch | null;
}

function findMatch(project: Project, searchText: string, matchingLabel: string | undefined): SearchMatch | null {
  if (foldText(project.name).includes(searchText)) return { field: 'name', text: project.name };
  if (matchingLabel !== undefined) return { field: 'part', text: matchingLabel };
  const matchIndex = foldText(project.notes).indexOf(searchText);
  if (matchIndex < 0) return null;
  const excerptStart = project.notes.lastIndexOf(' ', matchIndex - EXCERPT_LEAD_LENGTH) + 1;
  return { field: 'notes', text: `${excerptStart > 0 ? '…' : ''}${project.notes.slice(excerptStart)}` };
}

/** Most recently changed first. */
export function listProjects(context: WorkflowContext, query: string): Promise<ProjectListItem[]> {
  return runQuery(context, async (reader) => {
    const searchText = foldText(query.trim());
    const [materials, projects, matchingParts] = await Promise.all([
      reader.materials.list(),
      reader.projects.list(),
      searchText === '' ? [] : reader.queries.searchPartLabels(searchText),
    ]);
    const materialNames = new Map(materials.map(({ id, name }) => [id, name]));
    const items = projects
      .reverse()
      .map((project) => ({ project, materialName: materialNames.get(project.materialId) ?? '', match: null }));
    if (searchText === '') return items;

    const labels = new Map(matchingParts.map(({ projectId, label }) => [projectId, label]));
    return items
      .map((item) => ({ ...item, match: findMatch(item.project, searchText, labels.get(item.project.id)) }))
      .filter(({ match }) => match !== null);
  });
}
