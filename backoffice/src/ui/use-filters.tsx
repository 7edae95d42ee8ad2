import { Box, SegmentedControl } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { useSearchParams } from 'react-router';
import { useCommonStrings } from '../i18n';
import { ClientSelect } from './client-select';
import { SearchInput } from './search-input';

interface Filters<View> {
  input: { view: View; clientId?: string; search?: string };
  controls: ReactNode;
}

/** The view is in the URL, so that the first page can link to it. The first one is the default. */
export function useFilters<View extends string>(titles: Record<View, string>, searchLabel?: string): Filters<View> {
  const common = useCommonStrings();
  const [params, setParams] = useSearchParams();
  const [clientId, setClientId] = useState<string>();
  const [search, setSearch] = useState<string>();
  const views = Object.keys(titles) as [View, ...View[]];
  const view = views.find((each) => each === params.get('view')) ?? views[0];

  const controls = (
    <>
      <Box w="100%">
        <SegmentedControl<string>
          aria-label={common.status}
          withItemsBorders={false}
          style={{ flexWrap: 'wrap' }}
          data={views.map((value) => ({ value, label: titles[value] }))}
          value={view}
          onChange={(chosen) => setParams({ view: chosen }, { replace: true })}
        />
      </Box>
      {searchLabel && <SearchInput label={searchLabel} onSearch={setSearch} />}
      <ClientSelect value={clientId} onChange={setClientId} />
    </>
  );
  return { input: { view, clientId, search }, controls };
}
