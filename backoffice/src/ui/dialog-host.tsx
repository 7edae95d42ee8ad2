import { randomId } from '@mantine/hooks';
import { createContext, Fragment, use, useCallback, useState, type ReactElement, type ReactNode } from 'react';

export type DrawDialog = (close: () => void) => ReactNode;
type OpenDialog = (draw: DrawDialog) => void;

const OpenDialogContext = createContext<OpenDialog>(() => {
  throw new Error('Dialogs open inside a Page');
});

export const useOpenDialog = (): OpenDialog => use(OpenDialogContext);

/** Holds dialogs apart from their buttons, so that a refusal is still shown once the row that it is about has gone. */
export function DialogHost({ children }: { children: ReactNode }): ReactNode {
  const [dialogs, setDialogs] = useState<ReactElement[]>([]);
  const open = useCallback<OpenDialog>((draw) => {
    const key = randomId();
    const close = (): void => setDialogs((all) => all.filter((dialog) => dialog.key !== key));
    setDialogs((all) => [...all, <Fragment key={key}>{draw(close)}</Fragment>]);
  }, []);
  return (
    <OpenDialogContext value={open}>
      {children}
      {dialogs}
    </OpenDialogContext>
  );
}
