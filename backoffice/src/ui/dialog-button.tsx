import { Button, type ButtonProps } from '@mantine/core';
import { Plus } from 'lucide-react';
import type { ReactNode } from 'react';
import { useOpenDialog, type DrawDialog } from './dialog-host';

interface Props extends Omit<ButtonProps, 'children'> {
  label: string;
  /** The page's main action. Without it, the button suits a row or a section. */
  main?: boolean;
  children: DrawDialog;
}

export const inRow = { size: 'compact-sm', variant: 'light' };

/** Opens a dialog, which starts afresh each time. */
export function DialogButton({ label, main, children, ...look }: Props): ReactNode {
  const openDialog = useOpenDialog();
  return (
    <Button {...(main ? { leftSection: <Plus /> } : inRow)} {...look} onClick={() => openDialog(children)}>
      {label}
    </Button>
  );
}
