import { useEffect, useState } from 'react';
import { useClient, useMe } from '../../api';
import { usePorts } from '../../ports';

/** `room` is undefined until the device has answered. */
export function useLastRoom(): { room: string | undefined; remember(room: string): Promise<void> } {
  const { cache } = usePorts();
  const key = `last-room/${useMe().id}/${useClient().clientId}`;
  const [room, setRoom] = useState<string>();
  useEffect(
    () =>
      void cache.read<string>(key).then(
        (saved) => setRoom(saved[key] ?? ''),
        () => setRoom(''),
      ),
    [cache, key],
  );
  return { room, remember: (used) => cache.write(key, used) };
}
