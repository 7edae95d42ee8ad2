import { FileInput } from '@mantine/core';
import type { ReactNode } from 'react';
import * as z from 'zod';
import { useWrite } from '../../api';
import { useStrings } from '../../i18n';
import { FormDialog, useForm } from '../../ui';
import { strings } from './strings';

interface Props {
  id: string;
  title: string;
  onClose(): void;
}

const upload = z.object({ file: z.file() });

export function AttachPdfDialog({ id, ...dialog }: Props): ReactNode {
  const t = useStrings(strings);
  const form = useForm(upload, {});
  const attach = useWrite('attachInvoicePdf');
  return (
    <FormDialog
      {...dialog}
      attempt={attach}
      onSubmit={form.onSubmit(({ file }) => attach.run({ id, file }, dialog.onClose))}
    >
      <FileInput
        accept="application/pdf"
        label={t.pdfFile}
        description={t.pdfHint}
        placeholder={t.chooseFile}
        {...form.getInputProps('file')}
      />
    </FormDialog>
  );
}
