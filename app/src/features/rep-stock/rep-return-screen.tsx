import { lazy, type ReactNode } from 'react';
import { useAppNavigation, type ScreenProps } from '../../ui';
import { loadNewReturnScreen } from '../returns';

const NewReturn = lazy(async () => ({ default: await loadNewReturnScreen() }));

export function RepReturnScreen(unit: ScreenProps<'RepReturn'>): ReactNode {
  const navigation = useAppNavigation();
  return <NewReturn unitId={unit.id} onSent={() => navigation.popTo('RepUnit', unit)} />;
}
