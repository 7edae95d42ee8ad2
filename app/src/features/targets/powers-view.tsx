import type { Output } from '@iol/contract';
import { countMissing, permissions, seriesOf } from '@iol/domain';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useMemo, useState, type ReactNode } from 'react';
import { useIsAllowed, type Read } from '../../api';
import { useStrings } from '../../i18n';
import { Button, EmptyState, Fill, IconButton, Loaded, LongList, Row, Sheet, useAppNavigation } from '../../ui';
import { Legend } from './level-bars';
import { LevelList } from './level-list';
import { nameSeries, SeriesCard } from './series-card';
import { strings } from './strings';

export function PowersView({ read }: { read: Read<Output<'listPowerLevels'>> }): ReactNode {
  const t = useStrings(strings);
  const navigation = useAppNavigation();
  const mayEdit = useIsAllowed(permissions.editTargets);
  const [openName, setOpenName] = useState<string>();
  const levels = read.data?.items;
  const series = useMemo(() => seriesOf(levels ?? []), [levels]);
  const open = series.find((each) => nameSeries(each) === openName);
  const close = (): void => setOpenName(undefined);

  const editing = {
    icon: SlidersHorizontal,
    label: t.setTargets,
    onPress(): void {
      close();
      navigation.navigate('SetTargets', open && { model: open.model, cylinder: open.cylinder ?? undefined });
    },
  };
  const actions =
    countMissing(levels ?? []) === 0 ? (
      <Button look="secondary" {...editing} />
    ) : (
      <Row gap="s">
        <IconButton look="secondary" {...editing} />
        <Fill>
          <Button label={t.orderMissing} onPress={() => navigation.navigate('OrderMissing')} />
        </Fill>
      </Row>
    );

  return (
    <Loaded read={read}>
      {() => (
        <>
          {series.length > 0 ? <Legend /> : <EmptyState icon={ChartColumn} title={t.empty} hint={t.emptyHint} />}
          <LongList items={series} rowHeight={200} read={read}>
            {(each) => <SeriesCard series={each} onPress={() => setOpenName(nameSeries(each))} />}
          </LongList>
          {mayEdit && actions}
          {open && (
            <Sheet title={nameSeries(open)} onClose={close} footer={mayEdit && <Button {...editing} />}>
              <LevelList levels={open.levels} />
            </Sheet>
          )}
        </>
      )}
    </Loaded>
  );
}
