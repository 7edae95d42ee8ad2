import type { Input } from '@iol/contract';
import { addressKinds, countries } from '@iol/domain';
import type { ReactNode } from 'react';
import { useStrings, useWords } from '../../i18n';
import { Checkbox, SegmentedField, TextField, type Form } from '../../ui';
import { strings } from './strings';

interface Props {
  form: Form<Input<'addAddress'>, unknown>;
  /** Only another address of its kind can take that from it. */
  staysDefault?: boolean;
}

export function AddressInputs({ form, staysDefault }: Props): ReactNode {
  const t = useStrings(strings);
  const words = useWords();
  const kindOptions = addressKinds.map((value) => ({ value, label: words.addressKind[value] }));
  const countryOptions = countries.map((value) => ({ value, label: words.country[value] }));
  const { kind, isDefault } = form.values;

  return (
    <>
      <SegmentedField label={t.kind} options={kindOptions} {...form.field('kind')} />
      <TextField label={t.line1} {...form.field('line1')} />
      <TextField label={t.postalCode} kind="postalCode" {...form.field('postalCode')} />
      <TextField label={t.city} {...form.field('city')} />
      <SegmentedField
        label={t.country}
        options={countryOptions}
        value={form.values.country}
        // Setting the postcode again checks it against the new country.
        onChange={(country) => form.set({ country, postalCode: form.values.postalCode })}
      />
      <Checkbox
        {...form.field('isDefault')}
        label={t.isDefault}
        hint={staysDefault ? t.staysDefault : kind && t.defaultMeans[kind]}
        value={staysDefault || isDefault}
        disabled={staysDefault}
      />
    </>
  );
}
