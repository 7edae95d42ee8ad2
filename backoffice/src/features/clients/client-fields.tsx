import { modules } from '@iol/domain';
import { Checkbox, SimpleGrid, Switch, TextInput } from '@mantine/core';
import type { GetInputPropsReturnType } from '@mantine/form';
import type { ReactNode } from 'react';
import { useStrings, useWords } from '../../i18n';
import { Choice } from '../../ui';
import { strings } from './strings';

interface Props {
  /** The form's `getInputProps`. */
  field(name: string, options?: { type: 'checkbox' }): GetInputPropsReturnType;
}

export function PlaceFields({ field }: Props): ReactNode {
  const t = useStrings(strings);
  return (
    <>
      <TextInput label={t.line1} {...field('line1')} />
      <TextInput label={t.postalCode} {...field('postalCode')} />
      <TextInput label={t.city} {...field('city')} />
    </>
  );
}

/** The children are the fields that only a new client has. */
export function ClientFields({ field, children }: Props & { children?: ReactNode }): ReactNode {
  const t = useStrings(strings);
  const words = useWords();
  // A file or the API may have given the client a zone that we do not list.
  const zone = field('timeZone').value as string | undefined;
  const timeZones = zone && !(zone in t.timeZones) ? { ...t.timeZones, [zone]: zone } : t.timeZones;
  return (
    <>
      <SimpleGrid cols={{ base: 1, sm: 2 }} verticalSpacing="xs">
        <TextInput data-autofocus label={t.name} {...field('name')} />
        <TextInput label={t.code} placeholder={t.codeHint} {...field('code')} />
        <TextInput label={t.taxId} {...field('taxId')} />
        <Choice label={t.sector} options={words.sector} {...field('sector')} />
        <Choice label={t.country} options={words.country} {...field('country')} />
        {children}
        <Choice label={t.timeZone} placeholder={t.fromPostalCode} options={timeZones} {...field('timeZone')} />
        <TextInput type="tel" label={t.specialistPhone} {...field('specialistPhone')} />
        <TextInput type="email" label={t.specialistEmail} {...field('specialistEmail')} />
      </SimpleGrid>
      <Checkbox.Group label={t.modules} {...field('modules')}>
        <SimpleGrid cols={{ base: 1, xs: 3 }} spacing="xs" mt={4}>
          {modules.map((module) => (
            <Checkbox key={module} value={module} label={words.module[module]} />
          ))}
        </SimpleGrid>
      </Checkbox.Group>
      <Switch label={t.autoRestock} {...field('autoRestock', { type: 'checkbox' })} />
    </>
  );
}
