import { issuedInvoiceShape, type BillingNote, type Input } from '@iol/contract';
import { invoiceWords, linesForNotes, numberWithYear } from '@iol/domain';
import {
  Button,
  CloseButton,
  Fieldset,
  Group,
  SimpleGrid,
  Stack,
  Text,
  TextInput,
  type TextInputProps,
} from '@mantine/core';
import dayjs from 'dayjs';
import { Plus } from 'lucide-react';
import type { ReactNode } from 'react';
import { useNavigate } from 'react-router';
import { useWrite } from '../../api';
import { useCommonStrings, useStrings } from '../../i18n';
import { Aside, Choice, ClientSelect, DayInput, FormDialog, useForm } from '../../ui';
import { strings } from './strings';

const blankLine = { description: '', qty: '1', unitPrice: '', taxRate: '' };

function draftFor(notes: BillingNote[]): Partial<Input<'publishInvoice'>> {
  // The number of another year's invoice may have been used again since.
  const [billedOn, another] = new Set(
    notes.map(
      ({ invoice }) => invoice && (dayjs().isSame(invoice.issuedAt, 'year') ? invoice.number : numberWithYear(invoice)),
    ),
  );
  return {
    clientId: notes[0]?.clientId,
    type: billedOn ? 'credit' : 'invoice',
    corrects: another ? undefined : billedOn,
    issuedAt: dayjs().format('YYYY-MM-DD'),
    currency: 'EUR',
    lines: notes.length > 0 ? linesForNotes(notes).map((line) => ({ ...blankLine, ...line })) : [blankLine],
  };
}

export function PublishDialog({ notes, onClose }: { notes: BillingNote[]; onClose(): void }): ReactNode {
  const [t, words, common] = [useStrings(strings), useStrings(invoiceWords), useCommonStrings()];
  const navigate = useNavigate();
  const form = useForm(issuedInvoiceShape, draftFor(notes));
  const publish = useWrite('publishInvoice');
  const submit = form.onSubmit((invoice) => publish.run(invoice, ({ id }) => navigate(`/invoices/${id}`)));
  const { lines, type } = form.values;

  function text(path: string, read = (typed: string) => typed): TextInputProps & { value: string } {
    const { value, error } = form.getInputProps(path) as { value?: string; error?: string };
    return {
      value: value ?? '',
      error,
      onChange: ({ target }) => form.setFieldValue(path, read(target.value) || undefined),
    };
  }
  // Kept as text, because a number field would round.
  function decimal(path: string): TextInputProps {
    const field = text(path, (typed) => typed.trim().replaceAll(',', '.'));
    return { ...field, value: field.value.replaceAll('.', ','), inputMode: 'decimal' };
  }

  const lineFields = lines.map(({ deliveryNotes }, index) => (
    <div key={index}>
      <Group gap="xs" align="flex-start">
        <TextInput flex="1 1 200px" label={t.lineDescription} {...text(`lines.${index}.description`)} />
        {(['qty', 'unitPrice', 'taxRate'] as const).map((name) => (
          <TextInput key={name} w={100} label={t[name]} {...decimal(`lines.${index}.${name}`)} />
        ))}
        <CloseButton
          mt={28}
          aria-label={t.removeLine}
          disabled={lines.length === 1}
          onClick={() => form.removeListItem('lines', index)}
        />
      </Group>
      <Aside>{deliveryNotes?.join(', ')}</Aside>
    </div>
  ));

  return (
    <FormDialog
      wide
      title={t.publish[type]}
      submitLabel={t.publish[type]}
      attempt={publish}
      onSubmit={submit}
      onClose={onClose}
    >
      <Text size="sm" c="dimmed">
        {t.publishHint}
      </Text>
      {notes[0] ? (
        <Text fw={600}>{notes[0].clientName}</Text>
      ) : (
        <ClientSelect label={common.client} {...form.getInputProps('clientId')} />
      )}
      <SimpleGrid cols={{ base: 1, sm: 3 }} verticalSpacing="xs">
        <TextInput data-autofocus={notes[0] && true} label={t.number} {...text('number')} />
        <DayInput label={words.issuedAt} {...form.getInputProps('issuedAt')} />
        <DayInput clearable label={words.dueAt} placeholder={t.optional} {...form.getInputProps('dueAt')} />
        <Choice label={t.type} options={words.type} {...form.getInputProps('type')} />
        <TextInput label={words.relation.corrects} placeholder={t.optional} {...text('corrects')} />
        <TextInput label={words.relation.replaces} placeholder={t.optional} {...text('replaces')} />
      </SimpleGrid>
      <Fieldset legend={words.lines} p="sm">
        <Stack gap="xs">{lineFields}</Stack>
        <Button
          mt="xs"
          size="compact-sm"
          variant="subtle"
          leftSection={<Plus />}
          onClick={() => form.insertListItem('lines', blankLine)}
        >
          {t.addLine}
        </Button>
      </Fieldset>
      <SimpleGrid cols={{ base: 1, sm: 3 }}>
        <TextInput label={words.netTotal} placeholder={t.optional} {...decimal('netTotal')} />
        <TextInput label={t.totalWithTax} {...decimal('total')} />
        <TextInput label={t.currency} {...text('currency')} />
      </SimpleGrid>
    </FormDialog>
  );
}
