import { formatDay, isExpired, nameUnit, type Unit } from '@iol/domain';
import { useToday } from '../api';
import { useCommonStrings, useLanguage } from '../i18n';
import { keepTogether } from './text';
import { useHasLargeText } from './use-room';

/** "Caduca el 31/05/2029" */
export function useExpiryText(): (unit: Pick<Unit, 'expiry'>) => string {
  const t = useCommonStrings();
  const today = useToday();
  return (unit) => (isExpired(unit, today) ? t.expired : t.expires)(formatDay(unit.expiry));
}

/** "Serie SN7K2 · Caduca el 31/05/2029" */
export function useLabelText(): (unit: Pick<Unit, 'serial' | 'lot' | 'expiry'>) => string {
  const language = useLanguage();
  const expiryText = useExpiryText();
  const hasLargeText = useHasLargeText();
  return (unit) => {
    const [identity, expiry] = [nameUnit(unit, language), expiryText(unit)];
    return hasLargeText ? `${identity}\n${expiry}` : `${keepTogether(identity)} · ${keepTogether(expiry)}`;
  };
}
