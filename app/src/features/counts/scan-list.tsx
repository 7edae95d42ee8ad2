import { countScanShape } from '@iol/contract';
import { boxOnLabel, describeProduct, isLot, nameUnit, readLabel, type BoxIdentity, type CountScan } from '@iol/domain';
import Undo from 'lucide-react-native/icons/undo-2';
import { useState, type ReactNode } from 'react';
import * as z from 'zod';
import { useToday } from '../../api';
import { useCommonStrings, useLanguage, useStrings } from '../../i18n';
import { Badge, Button, IconButton, ListCard, ListRow, Row, Sheet, Subheading, TextField, useForm } from '../../ui';
import { strings } from './strings';
import type { Counting } from './use-counting';

// Drawing every scan would slow the next one. An older one is reached by scanning its box again.
const LATEST_SHOWN = 3;

const quantityShape = z.object({ qty: z.string().trim().min(1).transform(Number).pipe(countScanShape.shape.qty) });

interface QuantityProps {
  title: string;
  onRecord: number;
  onSave(qty: number): void;
  onClose(): void;
}

function QuantitySheet({ title, onRecord, onSave, onClose }: QuantityProps): ReactNode {
  const t = useStrings(strings);
  const form = useForm(quantityShape, { qty: '' });
  const save = form.submit(({ qty }) => {
    onSave(qty);
    onClose();
  });
  return (
    <Sheet title={title} onClose={onClose} footer={<Button label={useCommonStrings().save} onPress={save} />}>
      <TextField
        label={t.quantity}
        hint={t.onRecord(onRecord)}
        kind="quantity"
        autoFocus
        onSubmit={save}
        {...form.field('qty')}
      />
    </Sheet>
  );
}

/** The latest scans and every lot, to undo one or say how many units a lot has. */
export function ScanList({ listed, scans, repeated, change }: Counting): ReactNode {
  const t = useStrings(strings);
  const language = useLanguage();
  const today = useToday();
  const [asked, setAsked] = useState<CountScan>();

  const boxOf = ({ box, code }: CountScan): BoxIdentity => listed.get(box) ?? boxOnLabel(readLabel(code, today));
  const newestFirst = [...scans.filter(({ box }) => box === repeated), ...scans.slice(-LATEST_SHOWN).reverse()];
  const latest = [...new Set(newestFirst)].slice(0, LATEST_SHOWN);
  const lots = scans.filter((scan) => isLot(scan) && !latest.includes(scan));

  function row(scan: CountScan, place: number): ReactNode {
    const name = nameUnit(boxOf(scan), language);
    const product = listed.get(scan.box)?.product;
    const trailing = (
      <Row gap="xs">
        {isLot(scan) && <Button look="secondary" label={`${t.quantity}: ${scan.qty}`} onPress={() => setAsked(scan)} />}
        {!isLot(scan) && scan.box === repeated && <Badge label={t.repeat} />}
        <IconButton icon={Undo} label={`${t.undo}: ${name}`} onPress={() => change({ ...scan, qty: 0 })} />
      </Row>
    );
    return (
      <ListRow
        key={place}
        title={name}
        subtitle={product ? describeProduct(product) : t.unlisted}
        trailing={trailing}
      />
    );
  }

  const section = (title: string, shown: CountScan[]): ReactNode =>
    shown.length > 0 && (
      <>
        <Subheading>{title}</Subheading>
        <ListCard>{shown.map(row)}</ListCard>
      </>
    );

  return (
    <>
      {section(t.latest, latest)}
      {section(t.lots, lots)}
      {asked && (
        <QuantitySheet
          title={nameUnit(boxOf(asked), language)}
          onRecord={listed.get(asked.box)?.qty ?? 0}
          onSave={(qty) => change({ ...asked, qty })}
          onClose={() => setAsked(undefined)}
        />
      )}
    </>
  );
}
