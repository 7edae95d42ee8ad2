import type { ClientUnit, Output } from '@iol/contract';
import { describeProduct, formatDay, nameUnit, unitWords } from '@iol/domain';
import { Alert } from '@mantine/core';
import { Pencil } from 'lucide-react';
import type { ReactNode } from 'react';
import { useParams } from 'react-router';
import { useRead } from '../../api';
import { useCommonStrings, useLanguage, useStrings } from '../../i18n';
import { DialogButton, Facts, Loaded, Page } from '../../ui';
import { CorrectUnitDialog } from './correct-unit-dialog';
import { strings } from './strings';
import { UnitBadges } from './unit-badges';
import { UnitHistory } from './unit-history';

function UnitFacts({ unit }: { unit: Output<'traceUnit'> }): ReactNode {
  const [t, common, label] = [useStrings(strings), useCommonStrings(), useStrings(unitWords)];
  const status = <UnitBadges unit={unit} today={unit.today} />;
  return (
    <Facts
      facts={[
        [common.status, status],
        [common.client, unit.clientName],
        [common.warehouse, unit.warehouseName],
        ['GTIN', unit.gtin],
        [label.lot, unit.lot ?? t.unknown],
        [label.expiry, formatDay(unit.expiry)],
      ]}
    />
  );
}

export function UnitPage(): ReactNode {
  const t = useStrings(strings);
  const language = useLanguage();
  const read = useRead('traceUnit', { id: useParams().id ?? '' });
  const correct = (unit: ClientUnit): ReactNode => (
    <DialogButton main leftSection={<Pencil />} label={t.correct}>
      {(close) => <CorrectUnitDialog unit={unit} onClose={close} />}
    </DialogButton>
  );
  return (
    <Loaded read={read}>
      {(unit) => (
        <Page title={nameUnit(unit, language)} description={describeProduct(unit.product)} actions={correct(unit)}>
          {unit.recalled && !unit.lot && <Alert color="yellow">{t.recalledWithoutLot}</Alert>}
          <UnitFacts unit={unit} />
          <UnitHistory unit={unit} />
        </Page>
      )}
    </Loaded>
  );
}
