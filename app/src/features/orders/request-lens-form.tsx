import { describeProduct, planRoles } from '@iol/domain';
import type { ReactNode } from 'react';
import { useIsOnline } from '../../api';
import { useStrings, useWords } from '../../i18n';
import { Button, Card, Detail, FailureNotice, LeaveGuard, Screen, SegmentedField, SurgeryHeadingText } from '../../ui';
import { useOutbox } from '../outbox';
import { DeliveryFields } from './delivery-fields';
import { LensPicker } from './lens-picker';
import { strings } from './strings';
import { useLensRequest, type LensRequestProps } from './use-lens-request';

export function RequestLensForm(props: LensRequestProps): ReactNode {
  const { surgery, draftId, catalogue, addresses } = props;
  const t = useStrings(strings);
  const words = useWords();
  const isOnline = useIsOnline();
  const { form, line, primary, lens, injectors, chooseLens, failure, order, reserve } = useLensRequest(props);
  const isDraftSurgery = useOutbox().unsent.some(({ id }) => id === surgery?.id);
  const mayOrder = addresses && !line?.onOrder;
  const available = lens?.available ?? 0;
  const mayReserve = surgery && !draftId && (!mayOrder || (available > 0 && !isDraftSurgery));

  const footer = (
    <>
      <FailureNotice failure={failure} />
      {mayReserve && (
        <Button look={mayOrder ? 'secondary' : 'primary'} label={t.takeFromShelf(available)} {...reserve} />
      )}
      {mayOrder && <Button label={isOnline ? t.submit : t.submitLater} {...order} />}
    </>
  );
  return (
    <Screen title={surgery ? t.requestLens : t.orderForShelf} footer={footer}>
      {surgery && (
        <Card>
          <SurgeryHeadingText surgery={surgery} />
          {line && <Detail label={words.productKind.lens} value={describeProduct(line.product)} />}
          {primary && !line && (
            <SegmentedField
              label={t.planRoleQuestion(describeProduct(primary))}
              warning={form.values.planRole === 'primary' ? t.replacing : undefined}

              options={planRoles.map((value) => ({ value, label: t.planRole[value] }))}
              {...form.field('planRole')}
            />
          )}
        </Card>
      )}
      {!line && <LensPicker catalogue={catalogue.items} {...form.field('productId')} onChange={chooseLens} />}
      {mayOrder && <DeliveryFields form={form} lens={lens} injectors={injectors} addresses={addresses} />}
      <LeaveGuard when={form.isDirty} />
    </Screen>
  );
}
