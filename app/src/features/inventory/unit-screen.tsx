import type { ReactNode } from 'react';
import { useRead } from '../../api';
import { useStrings } from '../../i18n';
import { Loaded, Screen, type ScreenProps } from '../../ui';
import { strings } from './strings';
import { UnitCard } from './unit-card';
import { UnitHistory } from './unit-history';

export function UnitScreen({ id }: ScreenProps<'Unit'>): ReactNode {
  const read = useRead('getUnit', { id });
  return (
    <Screen title={useStrings(strings).unit} read={read}>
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
