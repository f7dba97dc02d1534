import { type ReactElement, useState } from 'react';

import { useCommand } from '@/hooks/use-command';
import { useUnsavedGuard } from '@/hooks/use-unsaved-guard';
import { assertListWithinSizeLimit, decodeListBytes, parseList } from '@/lib/cut-list/parse-list';
import type { ColumnRole, SourceList } from '@/lib/cut-list/types';
import { describeError } from '@/lib/text/describe-error';
import type { StockKind, Unit } from '@/model/enums';
import type { WorkflowContext } from '@/workflows/context';
import type { ProjectDetail } from '@/workflows/projects/load-project';

import { goBack } from '../nav/go-back';
import { Screen } from '../nav/screen';
import { Button } from '../ui/button';
import { Card, RowGroup } from '../ui/card';
import { ItemRow } from '../ui/item-row';
import { Notice } from '../ui/notice';
import { TextField } from '../ui/text-field';
import { ImportPreviewScreen } from './import-preview-screen';

const TYPED_EXAMPLES: Record<Unit, Record<StockKind, string>> = {
  mm: { sheet: '2 @ 720 x 560 side\nshelf 764 x 540 qty 3', linear: '4 @ 850 leg\nrail 1800 qty 2' },
  sixteenth_in: { sheet: '2 @ 34 1/2 x 23 1/4 side\nshelf 30 x 11 1/4 qty 3', linear: '4 @ 29 1/4 leg\nrail 60 qty 2' },
};

interface ParsedSource {
  text: string;
  roleOverrides: Record<number, ColumnRole>;
  list: SourceList;
}

async function readPickedFile({ device }: WorkflowContext): Promise<string | null> {
  const file = await device.pickFile();
  if (!file) return null;
  assertListWithinSizeLimit(file.byteCount);
  return decodeListBytes(await device.files.readBytes(file.uri));
}

export function ImportScreen({ detail }: { detail: ProjectDetail }): ReactElement {
  const { kind, unit } = detail.material;
  const { runTask } = useCommand();
  const [typedText, setTypedText] = useState('');
  const [source, setSource] = useState<ParsedSource | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const markSaved = useUnsavedGuard(typedText !== '' || source !== null);

  function parseSource(text: string, roleOverrides: ParsedSource['roleOverrides']): void {
    setSource({ text, roleOverrides, list: parseList(text, { kind, roleOverrides }) });
  }

  function openPreview(readText: (workshop: WorkflowContext) => Promise<string | null>): void {
    setErrorMessage(null);
    runTask((workshop) =>
      readText(workshop)
        .then((text) => text !== null && parseSource(text, {}))
        .catch((error: unknown) => setErrorMessage(describeError(error))),
    );
  }

  if (source) {
    return (
      <ImportPreviewScreen
        detail={detail}
        list={source.list}
        onChangeColumn={(index, role) => parseSource(source.text, { ...source.roleOverrides, [index]: role })}
        onStartOver={() => setSource(null)}
        onImported={() => {
          markSaved();
          goBack();
        }}
      />
    );
  }
  return (
    <Screen
      title="Import parts"
      hasFields
      caption={detail.project.name}
      footer={
        <Button
          label="Read the list"
          isLarge
          isDisabled={typedText.trim() === ''}
          onPress={() => openPreview(async () => typedText)}
        />
      }
    >
      {errorMessage !== null && <Notice tone="danger" title="Couldn’t read that list" message={errorMessage} />}
      <RowGroup>
        <ItemRow
          icon="document-text-outline"
          title="Choose a file"
          caption="CSV or text from a spreadsheet, OpenCutList, CutList Optimizer, CutList Plus, MaxCut or CAD"
          onPress={() => openPreview(readPickedFile)}
        />
      </RowGroup>
      <Card>
        <TextField
          label="Or paste or type a list"
          multiline
          autoCorrect={false}
          autoCapitalize="none"
          placeholder={TYPED_EXAMPLES[unit][kind]}
          value={typedText}
          onChangeText={setTypedText}
          hint="Cells copied from a spreadsheet work too."
        />
      </Card>
    </Screen>
  );
}
