import { reportSettlementRoutes, type ReportedImplant } from '@iol/contract';
import { Box, Radio, Stack } from '@mantine/core';
import type { ReactNode } from 'react';
import * as z from 'zod';
import { useWrite } from '../../api';
import { useStrings } from '../../i18n';
import { FormDialog, useForm } from '../../ui';
import { ReportedLens } from './report-cells';
import { strings } from './strings';
import { UnitSelect } from './unit-select';

const shape = reportSettlementRoutes.settleReport.input.extend({
  withNote: z.enum(['yes', 'no']).transform((answer) => answer === 'yes'),
});

export function SettleDialog({ implant, onClose }: { implant: ReportedImplant; onClose(): void }): ReactNode {
  const t = useStrings(strings);
  const { id, lens, injector } = implant;
  const form = useForm(shape, { id });
  const settle = useWrite('settleReport');
  const hasLens = Boolean(lens.stockItemId ?? form.values.lensItemId);
  return (
    <FormDialog
      title={t.settleTitle}
      submitLabel={t.settle}
      attempt={settle}
      onSubmit={form.onSubmit((input) => settle.run(input, onClose))}
      onClose={onClose}
    >
      <Box fz="sm">
        {implant.clientName}
        <ReportedLens lens={lens} />
      </Box>
      {!lens.stockItemId && <UnitSelect kind="lens" {...form.getInputProps('lensItemId')} />}
      {!injector && !lens.product?.preloaded && (
        <UnitSelect kind="injector" {...form.getInputProps('injectorItemId')} />
      )}
      <Radio.Group label={t.outcome} description={t.final} {...form.getInputProps('withNote')}>
        <Stack gap="xs" my="xs">
          <Radio
            value="yes"
            label={t.withNote}
            description={hasLens ? t.withNoteHint : t.needsUnit}
            disabled={!hasLens}
          />
          <Radio value="no" label={t.withoutNote} description={t.withoutNoteHint} />
        </Stack>
      </Radio.Group>
    </FormDialog>
  );
}
