import type { ReactNode } from 'react';
import { useRead } from '../../api';
import { useStrings } from '../../i18n';
import { Loaded, Screen, useAppNavigation, type ScreenProps } from '../../ui';
import { ReturnUnitButton } from './return-unit-button';
import { strings } from './strings';
import { UnitCard } from './unit-card';
import { UnitHistory } from './unit-history';

export function UnitScreen({ id }: ScreenProps<'Unit'>): ReactNode {
  const read = useRead('getUnit', { id });
  const navigation = useAppNavigation();
  const footer = read.data && (
    <ReturnUnitButton unit={read.data} onPress={() => navigation.navigate('NewReturn', { unitId: id })} />
  );
  return (
    <Screen title={useStrings(strings).unit} read={read} footer={footer}>
      <Loaded read={read}>
        {(unit) => (
          <>
            <UnitCard unit={unit} />
            <UnitHistory history={unit.history} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
