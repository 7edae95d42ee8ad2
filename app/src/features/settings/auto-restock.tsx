import { permissions } from '@iol/domain';
import type { ReactNode } from 'react';
import { useClient, useIsAllowed, useProfileWrite } from '../../api';
import { useStrings } from '../../i18n';
import { Checkbox, FailureNotice, Text } from '../../ui';
import { strings } from './strings';

export function AutoRestock(): ReactNode {
  const t = useStrings(strings);
  const mayEdit = useIsAllowed(permissions.editAutoRestock);
  const save = useProfileWrite('setAutoRestock');

  return (
    <>
      <Checkbox
        label={t.autoRestock}
        hint={t.autoRestockHint}
        value={useClient().autoRestock}
        disabled={!mayEdit || save.isPending}
        onChange={(autoRestock) => void save.run({ autoRestock })}
      />
      <FailureNotice failure={save.failure} />
      {!mayEdit && <Text variant="caption">{t.autoRestockReadOnly}</Text>}
    </>
  );
}
