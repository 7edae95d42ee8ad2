import { failureOf, type Failure } from '@iol/contract';
import { useRef, useState } from 'react';
import { usePorts } from '../ports';
import { reportSurprise } from './report-surprise';

type Result<Value> = { ok: true; value: Value } | { ok: false; failure?: Failure };

export interface AttemptState {
  isPending: boolean;
  failure: Failure | undefined;
}

export interface Attempt<Given, Value> extends AttemptState {
  /** Never rejects. A second tap while it is pending does nothing. */
  run(given: Given): Promise<Result<Value>>;
  reset(): void;
}

export function useAttempt<Given, Value>(act: (given: Given) => Promise<Value>): Attempt<Given, Value> {
  const [{ isPending, failure }, setState] = useState<{ isPending: boolean; failure?: Failure }>({ isPending: false });
  const { monitor } = usePorts();
  const isRunning = useRef(false);

  async function run(given: Given): Promise<Result<Value>> {
    if (isRunning.current) return { ok: false };
    isRunning.current = true;
    setState({ isPending: true });
    const result = await act(given).then(
      (value): Result<Value> => ({ ok: true, value }),
      (error): Result<Value> => {
        reportSurprise(monitor, error);
        return { ok: false, failure: failureOf(error) };
      },
    );
    isRunning.current = false;
    setState({ isPending: false, failure: result.ok ? undefined : result.failure });
    return result;
  }

  return { run, isPending, failure, reset: () => setState((state) => ({ isPending: state.isPending })) };
}
