import type { FileRouteName, Input } from '@iol/contract';
import { usePorts } from '../ports';
import { exchange } from './call';
import { useAttempt, type Attempt } from './use-attempt';
import { useAppDispatch, useClientId } from './use-session';

/** Downloads a route's file, then shows or saves it. */
export function useDocument<Name extends FileRouteName>(name: Name): Attempt<Input<Name>, void> {
  const dispatch = useAppDispatch();
  const clientId = useClientId() ?? undefined;
  const { documents } = usePorts();
  return useAttempt((input) =>
    dispatch(
      exchange((backend, options) =>
        backend.download(name, input, { ...options, clientId }, (request) => documents.open(request)),
      ),
    ),
  );
}
