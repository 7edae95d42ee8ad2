import { formatDay, isExpired, type Unit } from '@iol/domain';
import { useToday } from '../api';
import { useCommonStrings } from '../i18n';
import { keepTogether } from './text';
import { useHasLargeText } from './use-room';

/** "Serie SN7K2 · Caduca el 31/05/2029" */
export function useLabelText(): (unit: Pick<Unit, 'serial' | 'lot' | 'expiry'>) => string {
  const t = useCommonStrings();
  const today = useToday();
  const hasLargeText = useHasLargeText();
  return (unit) => {
    const identity = unit.serial ? t.serial(unit.serial) : t.lot(unit.lot ?? '');
    const expiry = (isExpired(unit, today) ? t.expired : t.expires)(formatDay(unit.expiry));
    return hasLargeText ? `${identity}\n${expiry}` : `${keepTogether(identity)} · ${keepTogether(expiry)}`;
  };
}
