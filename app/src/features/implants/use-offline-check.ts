import type { Surgery } from '@iol/contract';
import {
  glimpse,
  primaryOf,
  refuseInjectorOffline,
  refuseLensOffline,
  type Glimpse,
  type Product,
  type Reason,
} from '@iol/domain';
import { useRead, useToday } from '../../api';
import { draftedPlan, useOutbox } from '../outbox';
import type { ScanFlow, Slot } from './scan-flow';

export interface OfflineVerdict extends Glimpse {
  /** Null when saved data knows of nothing wrong, which is no pass. */
  reason: Reason | null;
}

export interface OfflineCheck {
  planned: Product | undefined;
  glimpseOf(slot: Slot): Glimpse;
  verdictsOf(flow: ScanFlow): { lens?: OfflineVerdict; injector?: OfflineVerdict };
}

/** What the saved plan and catalogue can tell of a scan. */
export function useOfflineCheck(surgery: Surgery | undefined): OfflineCheck {
  const today = useToday();
  const catalogue = useRead('listCatalogue', {}).data?.items ?? [];
  const { unsent } = useOutbox();
  const plan = surgery ? draftedPlan(surgery, unsent) : [];

  function glimpseOf({ scan, check }: Slot): Glimpse {
    const products = [...plan.map(({ product }) => product), ...catalogue];
    return { ...glimpse(scan.input.code, products, today), ...check?.item };
  }

  function verdictOf(slot: Slot, refuse: (seen: Glimpse) => Reason | null): OfflineVerdict {
    const seen = glimpseOf(slot);
    // Losing the connection does not lift a refusal that the server has given.
    return { ...seen, reason: slot.check?.reason ?? refuse(seen) };
  }

  return {
    planned: primaryOf(plan)?.product,
    glimpseOf,
    verdictsOf(flow) {
      if (!flow.lens) return {};
      const lens = verdictOf(flow.lens, (seen) =>
        refuseLensOffline(seen, surgery ? { ...surgery, plan } : null, today),
      );
      return {
        lens,
        injector: flow.injector && verdictOf(flow.injector, (seen) => refuseInjectorOffline(seen, lens, today)),
      };
    },
  };
}
