import { importKinds, importKindWords } from '@iol/domain';
import { Stack, Tabs } from '@mantine/core';
import type { ReactNode } from 'react';
import { useSearchParams } from 'react-router';
import { useStrings } from '../../i18n';
import { Page } from '../../ui';
import { ChooseFile } from './choose-file';
import { ChosenFile } from './chosen-file';
import { strings } from './strings';
import { useImport } from './use-import';

export function ImportsPage(): ReactNode {
  const t = useStrings(strings);
  const kindWords = useStrings(importKindWords);
  const [params, setParams] = useSearchParams();
  const kind = importKinds.find((each) => each === params.get('kind')) ?? 'clients';
  const flow = useImport(kind);

  function switchTo(other: string | null): void {
    setParams({ kind: other ?? '' }, { replace: true });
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
