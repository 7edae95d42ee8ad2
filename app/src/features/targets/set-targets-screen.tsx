import { targetRoutes } from '@iol/contract';
import { formatPower, MAX_TARGET, type Decimal } from '@iol/domain';
import type { ReactNode } from 'react';
import { useRead, useWrite } from '../../api';
import { useCommonStrings, useStrings } from '../../i18n';
import {
  AttemptButton,
  LeaveGuard,
  Loaded,
  Notice,
  Screen,
  SelectField,
  Stepper,
  Text,
  useAppNavigation,
  useForm,
  type Option,
  type ScreenProps,
} from '../../ui';
import { strings } from './strings';

const powerOptions = (powers: (Decimal | null)[]): Option[] =>
  [...new Set(powers)]
    .filter((power) => power !== null)
    .sort((one, other) => Number(one) - Number(other))
    .map((value) => ({ value, label: formatPower(value) }));

export function SetTargetsScreen({ model, cylinder }: ScreenProps<'SetTargets'>): ReactNode {
  const t = { ...useCommonStrings(), ...useStrings(strings) };
  const navigation = useAppNavigation();
  const catalogue = useRead('listCatalogue', {});
  const write = useWrite('setTargets');
  const form = useForm(targetRoutes.setTargets.input, { model, cylinder, units: 2 });

  const lenses = catalogue.data?.items.filter(({ kind }) => kind === 'lens') ?? [];
  const ofModel = lenses.filter((lens) => lens.model === form.values.model);
  const cylinders = powerOptions(ofModel.map((lens) => lens.cylinder));
  const dioptres = powerOptions(ofModel.map((lens) => lens.dioptre));

  const save = form.submit(async (range) => {
    if ((await write.run(range)).ok) navigation.popTo('Inventory', { view: 'powers' });
  });

  const footer = <AttemptButton label={t.save} attempt={write} onPress={save} />;
  return (
    <Screen title={t.setTargets} footer={footer}>
      <Text variant="caption">{t.purpose}</Text>
      <Loaded read={catalogue}>
        {() => (
          <SelectField
            label={t.model}
            options={[...new Set(lenses.map((lens) => lens.model))].map((value) => ({ value, label: value }))}
            {...form.field('model')}
            onChange={(chosen) => form.set({ model: chosen, cylinder: null, from: '', to: '' })}
          />
        )}
      </Loaded>
      {cylinders.length > 1 && (
        <SelectField
          label={t.cylinder}
          options={[{ value: '', label: t.everyCylinder }, ...cylinders]}
          value={form.values.cylinder ?? ''}
          onChange={(chosen) => form.set({ cylinder: chosen || null })}
        />
      )}
      {dioptres.length > 0 && (
        <>
          <SelectField label={t.from} options={dioptres} grid {...form.field('from')} />
          <SelectField label={t.to} options={dioptres} grid {...form.field('to')} />
          <Stepper label={t.unitsEach} min={0} max={MAX_TARGET} {...form.field('units')} />
          {form.values.units === 0 ? <Notice tone="amber" message={t.removes} /> : <Notice message={t.replaces} />}
        </>
      )}
      <LeaveGuard when={form.isDirty} />
    </Screen>
  );
}
