import type { ComponentProps, ReactNode } from 'react';
import type { AttemptState } from '../api';
import { Button } from './button';
import { FailureNotice } from './notice';

interface Props extends Omit<ComponentProps<typeof Button>, 'busy'> {
  attempt: AttemptState | undefined;
}

/** Busy while its attempt runs, and under the reason when that has failed. */
export function AttemptButton({ attempt, ...button }: Props): ReactNode {
  return (
    <>
      <FailureNotice failure={attempt?.failure} />
      <Button {...button} busy={attempt?.isPending} />
    </>
  );
}
