import { countRoutes, type Inventory } from '@iol/contract';
import type { ReactNode } from 'react';
import { useClient, useRead, useWrite } from '../../api';
import { useStrings } from '../../i18n';
import {
  AttemptButton,
  Checkbox,
  Field,
  LoadedScreen,
  Screen,
  SelectField,
  useAppNavigation,
  useForm,
  type ScreenProps,
} from '../../ui';
import { strings } from './strings';

function NewCountForm({ clientId, warehouses }: ScreenProps<'NewCount'> & Pick<Inventory, 'warehouses'>): ReactNode {
  const t = useStrings(strings);
  const navigation = useAppNavigation();
  const start = useWrite('startCount');
  const onlyWarehouse = warehouses.length === 1 ? warehouses[0] : undefined;
  const form = useForm(countRoutes.startCount.input, { warehouseId: onlyWarehouse?.id, models: [] });
  const { warehouseId, models = [] } = form.values;
  const stocked = warehouses.find(({ id }) => id === warehouseId)?.categories.flatMap((each) => each.models) ?? [];

  const submit = form.submit(async (extent) => {
    const result = await start.run(extent);
    if (result.ok) navigation.replace('Count', { clientId, id: result.value.id });
  });

  const footer = <AttemptButton label={t.start} attempt={start} onPress={submit} />;
  return (
    <Screen overline={useClient().clientName} title={t.newCount} footer={footer}>
      <SelectField
        label={t.warehouse}
        options={warehouses.map(({ id, name }) => ({ value: id, label: name }))}
        {...form.field('warehouseId')}
        onChange={(id) => form.set({ warehouseId: id, models: [] })}
      />
      {stocked.length > 0 && (
        <Field label={t.models} hint={t.modelsHint}>
          <Checkbox label={t.allModels} value={models.length === 0} onChange={() => form.set({ models: [] })} />
          {stocked.map(({ model }) => (
            <Checkbox
              key={model}
              label={model}
              value={models.includes(model)}
              onChange={(isOn) =>
                form.set({ models: isOn ? [...models, model] : models.filter((each) => each !== model) })
              }
            />
          ))}
        </Field>
      )}
    </Screen>
  );
}

export function NewCountScreen({ clientId }: ScreenProps<'NewCount'>): ReactNode {
  return (
    <LoadedScreen title={useStrings(strings).newCount} read={useRead('getInventory', {})}>
      {({ warehouses }) => <NewCountForm clientId={clientId} warehouses={warehouses} />}
    </LoadedScreen>
  );
}
