import type { ReactNode } from 'react';
import { useAppNavigation } from '../../ui';
import { KeptScanList } from './kept-scan-list';
import { OpenSurgeriesCard } from './open-surgeries-card';
import { useKeptScans } from './use-kept-flow';

export function ImplantsHomeCard(): ReactNode {
  const navigation = useAppNavigation();

  return (
    <>
      <KeptScanList
        scans={useKeptScans().all}
        onOpen={({ id, lens }) => navigation.navigate('ScanImplant', { surgeryId: lens.surgery.id, scanId: id })}
      />
      <OpenSurgeriesCard />
    </>
  );
}
