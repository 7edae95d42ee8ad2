import type { ReactNode } from 'react';
import { useFetchAhead } from '../../api';
import { useAppNavigation } from '../../ui';
import { KeptScanList } from './kept-scan-list';
import { OpenSurgeriesCard } from './open-surgeries-card';
import { useKeptScans } from './use-kept-flow';

export function ImplantsHomeCard(): ReactNode {
  const navigation = useAppNavigation();
  // Without it, a wrong power could not be told offline.
  useFetchAhead('listCatalogue', {});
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
