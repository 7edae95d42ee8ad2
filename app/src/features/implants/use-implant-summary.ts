import { useToday } from '../../api';
import { useStrings } from '../../i18n';
import { useSurgeriesOn } from '../surgeries';
import { strings } from './strings';

export function useImplantSummary(): string | undefined {
  const t = useStrings(strings);
  const implanted = useSurgeriesOn(useToday()).data?.filter(({ hasImplant }) => hasImplant);
  return implanted && t.today(implanted.length);
}
