import { importKinds, importKindWords, type ImportKind } from '@iol/domain';
import { Stack, Tabs } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { useStrings } from '../../i18n';
import { Page } from '../../ui';
import { ChooseFile } from './choose-file';
import { ChosenFile } from './chosen-file';
import { strings } from './strings';
import { useImport } from './use-import';

export function ImportsPage(): ReactNode {
  const t = useStrings(strings);
  const kindWords = useStrings(importKindWords);
  const [kind, setKind] = useState<ImportKind>('clients');
  const flow = useImport(kind);

  function switchTo(other: string | null): void {
    setKind(other as ImportKind);
    flow.clear();
  }

  return (
    <Page title={t.title} description={t.description}>
      <Tabs value={kind} onChange={switchTo}>
        <Tabs.List>
          {importKinds.map((each) => (
            <Tabs.Tab key={each} value={each} disabled={flow.isPending}>
              {kindWords[each]}
            </Tabs.Tab>
          ))}
        </Tabs.List>
        <Tabs.Panel value={kind} pt="md">
          <Stack>
            <ChooseFile kind={kind} disabled={flow.isPending} onChoose={flow.choose} />
            {flow.chosen && <ChosenFile kind={kind} chosen={flow.chosen} flow={flow} />}
          </Stack>
        </Tabs.Panel>
      </Tabs>
    </Page>
  );
}
