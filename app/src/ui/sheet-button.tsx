import { useState, type ComponentProps, type ReactNode } from 'react';
import { Button } from './button';

interface Props extends Omit<ComponentProps<typeof Button>, 'onPress'> {
  /** Drawn only while open, so that its input and its failure end with it. */
  children(close: () => void): ReactNode;
}

/** A button, and the sheet or dialog that it opens. */
export function SheetButton({ children, ...button }: Props): ReactNode {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Button {...button} onPress={() => setOpen(true)} />
      {isOpen && children(() => setOpen(false))}
    </>
  );
}
