import type { ComponentType, ReactNode } from 'react';
import { useAppNavigation, type ScreenProps } from '../../ui';

type Params = ScreenProps<'RepReturn'>;

/** The clinic's own return form, leading back to the unit that the rep came from. */
export function repReturnScreen(NewReturn: ComponentType<{ unitId: string; onSent(): void }>): ComponentType<Params> {
  return function RepReturnScreen(unit: Params): ReactNode {
    const navigation = useAppNavigation();
    return <NewReturn unitId={unit.id} onSent={() => navigation.popTo('RepUnit', unit)} />;
  };
}
