import LogOut from 'lucide-react-native/icons/log-out';
import { useState, type ReactNode } from 'react';
import { signOut, useAppDispatch, useAttempt, useIsOnline, useUnsentCount } from '../../api';
import { useStrings } from '../../i18n';
import { Button, ConfirmDialog } from '../../ui';
import { strings } from './strings';

/** It asks first only when there is something to lose. */
export function SignOutButton(): ReactNode {
  const t = useStrings(strings);
  const dispatch = useAppDispatch();
  const unsentCount = useUnsentCount();
  const isOnline = useIsOnline();
  const leaving = useAttempt<void, void>(() => dispatch(signOut()));
  const [isAsking, setAsking] = useState(false);
  const warnings = [unsentCount > 0 && t.unsentWork(unsentCount), !isOnline && t.noWayBackOffline].filter(Boolean);

  return (
    <>
      <Button
        look="secondary"
        icon={LogOut}
        label={t.signOut}
        busy={leaving.isPending}
        onPress={() => (warnings.length > 0 ? setAsking(true) : leaving.run())}
      />
      {isAsking && (
        <ConfirmDialog
          title={t.signOutTitle}
          message={[...warnings, t.wipesDevice].join('\n\n')}
          confirmLabel={t.signOut}
          attempt={leaving}
          onConfirm={leaving.run}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
