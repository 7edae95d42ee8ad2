import { isOnShelf } from '@iol/domain';
import { useState, type ReactNode } from 'react';
import { useWords } from '../../i18n';
import { useAppNavigation } from '../../ui';
import { WasteSheet } from '../mishaps';
import { reportOf, wastableUnits } from './read-flow';
import { ReportSheet } from './report-sheet';
import type { ScanFlow } from './scan-flow';
import { useGlimpseText } from './use-glimpse-text';
import type { ScanFlowControls } from './use-scan-flow';

interface Mishaps {
  report(): void;
  waste(): void;
  isReporting: boolean;
  sheet: ReactNode;
}

/** The ways out of the flow when a box was opened and the implant cannot be confirmed. */
export function useMishaps(
  surgeryId: string,
  { flow, send, discard, dropInjector, offline }: ScanFlowControls,
): Mishaps {
  const navigation = useAppNavigation();
  const glimpseText = useGlimpseText();
  const { productKind } = useWords();
  // A sheet keeps the scans that it opened with, whatever is scanned behind it.
  const [asking, setAsking] = useState<{ about: 'report' | 'waste'; flow: ScanFlow }>();
  const close = (): void => setAsking(undefined);

  function sheet(): ReactNode {
    const lens = asking?.flow.lens;
    if (!lens) return null;

    if (asking.about === 'waste') {
      const onWasted = (stockItemId: string): void => {
        close();
        if (stockItemId === lens.check?.item?.id) discard(lens.scan.id);
        else dropInjector();
      };
      return (
        <WasteSheet surgeryId={surgeryId} units={wastableUnits(asking.flow)} onWasted={onWasted} onClose={close} />
      );
    }

    const { title = productKind.lens, label } = glimpseText(offline.glimpseOf(lens));
    const onReported = (): void => {
      close();
      discard(lens.scan.id);
      navigation.popTo('Surgery', { id: surgeryId });
    };
    return (
      <ReportSheet
        scans={reportOf(asking.flow, lens)}
        subject={{ title, label }}
        mayRestock={Boolean(lens.check?.item && isOnShelf(lens.check.item))}
        lacksInjector={!asking.flow.injector && !offline.glimpseOf(lens).product?.preloaded}
        onReported={onReported}
        onClose={close}
      />
    );
  }

  return {
    isReporting: asking?.about === 'report',
    sheet: sheet(),
    report() {
      void send({ type: 'saidImplanted' });
      setAsking({ about: 'report', flow });
    },
    waste() {
      if (wastableUnits(flow).length > 0) setAsking({ about: 'waste', flow });
      else navigation.navigate('WasteUnit', { surgeryId });
    },
  };
}
