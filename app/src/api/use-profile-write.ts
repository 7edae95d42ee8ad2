import type { WriteName } from '@iol/contract';
import { syncProfile } from './call';
import { useAppDispatch } from './use-session';
import { useWrite, type Write } from './use-write';

/** A write that changes what `useMe` or `useClient` gives. */
export function useProfileWrite<Name extends WriteName>(name: Name): Write<Name> {
  const dispatch = useAppDispatch();
  const write = useWrite(name);
  return {
    ...write,
    async run(input) {
      const result = await write.run(input);
      if (result.ok) await dispatch(syncProfile());
      return result;
    },
  };
}
