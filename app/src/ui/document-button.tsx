import type { FileRouteName, Input } from '@iol/contract';
import type { ComponentProps, ReactNode } from 'react';
import { useDocument } from '../api';
import { useCommonStrings } from '../i18n';
import { AttemptButton } from './attempt-button';
import { Button, IconButton } from './button';
import { FailureNotice } from './notice';
import { Sheet } from './sheet';

interface Props<Name extends FileRouteName> extends Omit<ComponentProps<typeof IconButton>, 'onPress' | 'busy'> {
  name: Name;
  input: Input<Name>;
}

/** Opens a route's file, or says above itself why it could not. */
export function DocumentButton<Name extends FileRouteName>({ name, input, ...button }: Props<Name>): ReactNode {
  const file = useDocument(name);
  return <AttemptButton {...button} attempt={file} onPress={() => file.run(input)} />;
}

/** For a header, which has no room for a failure, so that shows in a sheet. */
export function DocumentIconButton<Name extends FileRouteName>({ name, input, ...button }: Props<Name>): ReactNode {
  const t = useCommonStrings();
  const file = useDocument(name);
  const open = (): unknown => file.run(input);
  return (
    <>
      <IconButton {...button} busy={file.isPending} onPress={open} />
      {file.failure && (
        <Sheet title={button.label} onClose={file.reset} footer={<Button label={t.tryAgain} onPress={open} />}>
          <FailureNotice failure={file.failure} />
        </Sheet>
      )}
    </>
  );
}
