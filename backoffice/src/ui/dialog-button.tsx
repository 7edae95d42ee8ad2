import { Button } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { Plus } from 'lucide-react';
import type { ReactNode } from 'react';

interface Props {
  label: string;
  /** The page's main action. Without it, the button suits a row or a section. */
  main?: boolean;
  children(close: () => void): ReactNode;
}

/** Opens a dialog, which starts afresh each time. */
export function DialogButton({ label, main, children }: Props): ReactNode {
  const [isOpen, { open, close }] = useDisclosure();
  const look = main ? { leftSection: <Plus size={18} /> } : { size: 'compact-sm', variant: 'light' };
  return (
    <>
      <Button {...look} onClick={open}>
        {label}
      </Button>
      {isOpen && children(close)}
    </>
  );
}
