import { typedReason, type ImplantUsage, type Surgery } from '@iol/contract';
import { checkAgainstPlan, colourOf, overridesToMove, primaryOf, type Product } from '@iol/domain';
import type { ReactNode } from 'react';
import * as z from 'zod';
import { useWrite } from '../../api';
import { useStrings } from '../../i18n';
import { AttemptButton, Notice, Screen, Text, TextField, useAppNavigation, useForm, VerdictCard } from '../../ui';
import { ChosenSurgery } from './chosen-surgery';
import { mishapStrings } from './mishap-strings';
import { ScannedOptics } from './scanned-optics';
import { strings } from './strings';
import { useHeadlines } from './verdict-cards';

const shape = z.object({ reason: typedReason });

function PlanVerdict({ product, surgery }: { product: Product; surgery: Surgery }): ReactNode {
  const verdict = checkAgainstPlan({ product, heldFor: null }, surgery);
  const planned = verdict.ok ? undefined : primaryOf(surgery.plan)?.product;
  return (
    <VerdictCard colour={colourOf(verdict)} headlines={useHeadlines(verdict, useStrings(mishapStrings).fitsPlan)}>
      <ScannedOptics optics={product} against={planned} />
    </VerdictCard>
  );
}

export function ConfirmMove({
  implant,
  to,
  onChange,
}: {
  implant: ImplantUsage;
  to: Surgery;
  onChange(): void;
}): ReactNode {
  const t = useStrings(strings);
  const says = useStrings(mishapStrings);
  const navigation = useAppNavigation();
  const write = useWrite('moveImplant');
  const form = useForm(shape, { reason: '' });
  const { id, surgeryId, lens } = implant;
  const needsReason = overridesToMove(lens.product, to).length > 0;

  async function move(overrideReason?: string): Promise<void> {
    const moved = await write.run({ id, surgeryId, toSurgeryId: to.id, toSurgeryVersion: to.version, overrideReason });
    if (moved.ok) navigation.popTo('Surgery', { id: to.id });
  }

  const footer = (
    <AttemptButton
      look={needsReason ? 'danger' : 'primary'}
      label={says.moveHere}
      attempt={write}
      onPress={needsReason ? form.submit(({ reason }) => move(reason)) : () => move()}
    />
  );
  return (
    <Screen title={says.move} pinned={<ChosenSurgery surgery={to} onChange={onChange} />} footer={footer}>
      {to.hasImplant && <Notice tone="amber" message={says.hasImplant} />}
      {lens.product ? (
        <PlanVerdict product={lens.product} surgery={to} />
      ) : (
        <Notice tone="amber" message={says.unknownLens} />
      )}
      {needsReason && (
        <TextField label={t.overrideReason} hint={t.overrideHint} kind="paragraph" {...form.field('reason')} />
      )}
      <Text variant="caption">{says.moveResult}</Text>
    </Screen>
  );
}
