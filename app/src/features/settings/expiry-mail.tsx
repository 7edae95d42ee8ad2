import { checkAccess, permissions } from '@iol/domain';
import type { ReactNode } from 'react';
import { useMe, useProfileWrite } from '../../api';
import { useStrings } from '../../i18n';
import { Checkbox, FailureNotice } from '../../ui';
import { strings } from './strings';

export function ExpiryMail(): ReactNode {
  const t = useStrings(strings);
  const me = useMe();
  const save = useProfileWrite('updateMe');
  if (me.memberships.every((member) => checkAccess(permissions.expiryMail, member))) return null;

  return (
    <>
      <Checkbox
        label={t.expiryMail}
        hint={t.expiryMailHint}
        value={me.expiryMail}
        disabled={save.isPending}
        onChange={(expiryMail) => void save.run({ expiryMail })}
      />
      <FailureNotice failure={save.failure} />
    </>
  );
}
