import type { SelectProps } from '@mantine/core';
import { useCommonStrings } from '../i18n';

type FilterLook = Pick<SelectProps, 'placeholder' | 'aria-label' | 'maw' | 'clearable' | 'clearButtonProps'>;

/** What makes a field a list's filter. Left alone, Mantine keeps the button that clears it from the keyboard. */
export function useFilterLook(label: string): FilterLook {
  const clearButtonProps = {
    'aria-label': useCommonStrings().clear,
    'aria-hidden': false,
    tabIndex: 0,
    size: 'md',
  } as const;
  return { placeholder: label, 'aria-label': label, maw: '100%', clearable: true, clearButtonProps };
}
