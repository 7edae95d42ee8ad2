import type { Failure, FileRouteName, Input } from '@iol/contract';
import { Button, type ButtonProps } from '@mantine/core';
import { Download } from 'lucide-react';
import type { ReactNode } from 'react';
import { useDocument } from '../api';
import { useCommonStrings } from '../i18n';
import { useOpenDialog } from './dialog-host';
import { FormDialog } from './form-dialog';

interface Props<Name extends FileRouteName> extends Pick<ButtonProps, 'variant'> {
  label: string;
  /** Names the file in full, where the label is only its format. */
  title?: string;
  route: Name;
  input: Input<Name>;
}

export function DownloadButton<Name extends FileRouteName>(props: Props<Name>): ReactNode {
  const { label, title = label, route, input, variant } = props;
  const { tryAgain } = useCommonStrings();
  const file = useDocument(route);
  const openDialog = useOpenDialog();
  const download = (): void => file.run(input, undefined, offerRetry);

  function offerRetry(failure: Failure): void {
    openDialog((close) => (
      <FormDialog
        title={title}
        submitLabel={tryAgain}
        attempt={{ isPending: false, failure }}
        onSubmit={() => {
          close();
          download();
        }}
        onClose={close}
      />
    ));
  }

  return (
    <Button variant={variant} aria-label={title} leftSection={<Download />} loading={file.isPending} onClick={download}>
      {label}
    </Button>
  );
}
