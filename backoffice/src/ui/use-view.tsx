import { Box, SegmentedControl } from '@mantine/core';
import type { ReactNode } from 'react';
import { useCommonStrings } from '../i18n';
import { useAddressFields } from './use-filters';

/** Which of a list's views the address names, or else the first, and the control that switches between them. */
export function useView<View extends string>(titles: Record<View, string>): [View, ReactNode] {
  const { value, onChange } = useAddressFields()('view');
  const views = Object.keys(titles) as [View, ...View[]];
  const view = views.find((each) => each === value) ?? views[0];
  const control = (
    <Box w="100%">
      <SegmentedControl<string>
        aria-label={useCommonStrings().status}
        bg="var(--track)"
        withItemsBorders={false}
        style={{ flexWrap: 'wrap' }}
        data={views.map((each) => ({ value: each, label: titles[each] }))}
        value={view}
        onChange={onChange}
      />
    </Box>
  );
  return [view, control];
}
