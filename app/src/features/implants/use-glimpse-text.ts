import { describeProduct, nameUnit, type Glimpse } from '@iol/domain';
import { useLanguage } from '../../i18n';
import { useLabelText } from '../../ui';

/** As much of a box's name and label as its code gave. */
export function useGlimpseText(): (seen: Glimpse) => { title?: string; label: string } {
  const language = useLanguage();
  const labelText = useLabelText();
  return ({ text, product, serial = null, lot = null, expiry }) => {
    const title = product && describeProduct(product);
    if (expiry && (serial || lot)) return { title, label: labelText({ serial, lot, expiry }) };
    return { title, label: serial ? nameUnit({ serial, lot }, language) : text };
  };
}
