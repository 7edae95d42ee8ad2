import { recallInput, type Output } from '@iol/contract';
import { recallWords, splitCodes, unitWords } from '@iol/domain';
import { Alert, Group, Input, SimpleGrid, Text, Textarea, TextInput } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { useNavigate } from 'react-router';
import { useRead, useWrite } from '../../api';
import { useCommonStrings, useStrings } from '../../i18n';
import { FormDialog, PeriodInputs, useForm } from '../../ui';
import { ProductPicker } from './product-picker';
import { ReachSummary } from './reach-summary';
import { strings } from './strings';

/** Opens a recall, or amends the one given. Nothing is saved until its reach has been shown for these very values. */
export function RecallDialog({ recall, onClose }: { recall?: Output<'getRecall'>; onClose(): void }): ReactNode {
  const [t, words, common] = [useStrings(strings), useStrings(recallWords), useCommonStrings()];
  const navigate = useNavigate();
  const initial = recall ? recallInput.parse(recall) : { reference: '', gtins: [] };
  const form = useForm(recallInput, { ...initial, instruction: recall?.instruction ?? '' });
  const [reviewed, setReviewed] = useState<typeof form.values>();
  const preview = useRead('previewRecall', reviewed === form.values ? reviewed : null);
  const [open, amend] = [useWrite('openRecall'), useWrite('amendRecall')];
  const [saving, saveLabel] = recall ? [amend, common.save] : [open, t.open];

  const submit = form.onSubmit((input) => {
    if (preview.failure) preview.refresh();
    else if (!preview.data) setReviewed(form.values);
    else if (recall) amend.run({ ...input, id: recall.id }, onClose);
    else open.run(input, ({ id }) => navigate(`/recalls/${id}`));
  });

  const codes = (field: 'lots' | 'serials', label: string): ReactNode => (
    <Textarea
      rows={3}
      label={label}
      description={form.values[field]?.length ? t.pasted(form.values[field].length) : t.paste}
      defaultValue={recall?.[field].join('\n')}
      error={Object.entries(form.errors).find(([path]) => path.startsWith(field))?.[1]}
      onChange={({ target }) => form.setFieldValue(field, splitCodes(target.value))}
    />
  );

  return (
    <FormDialog
      wide
      title={recall ? words.named(recall.reference) : t.add}
      submitLabel={preview.data ? saveLabel : t.review}
      danger={Boolean(preview.data)}
      attempt={preview.data && !preview.failure ? saving : { isPending: preview.isFetching, failure: preview.failure }}
      onSubmit={submit}
      onClose={onClose}
    >
      <Text size="sm" c="dimmed">
        {t.criteriaHint}
      </Text>
      <SimpleGrid cols={{ base: 1, xs: 2 }}>
        <TextInput data-autofocus label={t.reference} {...form.getInputProps('reference')} />
        <Input.Wrapper labelElement="div" label={useStrings(unitWords).expiry}>
          <Group grow gap="xs">
            <PeriodInputs from={form.getInputProps('expiryFrom')} to={form.getInputProps('expiryTo')} />
          </Group>
        </Input.Wrapper>
      </SimpleGrid>
      <ProductPicker
        gtins={form.values.gtins}
        error={form.errors.gtins}
        onChange={(gtins) => form.setFieldValue('gtins', gtins)}
      />
      <SimpleGrid cols={{ base: 1, xs: 2 }}>
        {codes('lots', words.lots)}
        {codes('serials', t.serials)}
      </SimpleGrid>
      <Textarea rows={2} label={t.instruction} {...form.getInputProps('instruction')} />
      {preview.data && (
        <Alert color="yellow">
          <ReachSummary clients={preview.data.clients} />
          {preview.data.clients.length > 0 ? t.consequence : t.blocksShipping}
        </Alert>
      )}
    </FormDialog>
  );
}
