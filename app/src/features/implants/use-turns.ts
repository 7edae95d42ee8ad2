import { useEffect, useRef } from 'react';
import { usePorts } from '../../ports';

interface Turns {
  inTurn(work: () => Promise<unknown>): void;
  /** Nothing waits behind the work that is running. */
  isLast(): boolean;
  isOnScreen(): boolean;
}

/** One thing at a time, because a fast hand scans the injector before the lens has its verdict. */
export function useTurns(): Turns {
  const { monitor } = usePorts();
  const line = useRef({ end: Promise.resolve<unknown>(null), length: 0 });
  const isMounted = useRef(false);
  useEffect(() => {
    isMounted.current = true;
    return () => void (isMounted.current = false);
  }, []);

  return {
    inTurn(work) {
      line.current.length++;
      line.current.end = line.current.end
        .then(work)
        .catch((error) => monitor.report(error, 'handled'))
        .finally(() => line.current.length--);
    },
    isLast: () => line.current.length <= 1,
    isOnScreen: () => isMounted.current,
  };
}
