import type { Failure, Output } from '@iol/contract';
import { MAX_IMPORT_BYTES, type ImportKind } from '@iol/domain';
import { useState } from 'react';
import { v4 as newId } from 'uuid';
import { useWrite } from '../../api';

export interface Chosen {
  file: File;
  run: string;
  /** The code of an XML invoice's client. */
  client?: string;
}

export interface ImportFlow {
  chosen: Chosen | undefined;
  /** The answer, the failure and the wait are the preview's until the user confirms. */
  isConfirmed: boolean;
  answer: Output<'importFile'> | undefined;
  failure: Failure | undefined;
  isPending: boolean;
  choose(file: File, client?: string): void;
  confirm(): void;
  tryAgain(): void;
  clear(): void;
}

const isTooLarge = ({ file }: Chosen): boolean => file.size > MAX_IMPORT_BYTES;

export function useImport(kind: ImportKind): ImportFlow {
  const [{ chosen, isConfirmed }, setState] = useState<{ chosen?: Chosen; isConfirmed: boolean }>({
    isConfirmed: false,
  });
  const upload = useWrite('importFile');

  function send(next: Chosen | undefined, forReal: boolean): void {
    setState({ chosen: next, isConfirmed: forReal });
    if (next && !isTooLarge(next)) upload.run({ ...next, kind, dryRun: String(!forReal) });
    else upload.reset();
  }

  return {
    chosen,
    isConfirmed,
    answer: upload.value,
    failure: chosen && isTooLarge(chosen) ? { code: 'too_large' } : upload.failure,
    isPending: upload.isPending,
    choose: (file, client) => send({ file, client, run: newId() }, false),
    confirm: () => send(chosen, true),
    tryAgain: () => send(chosen, isConfirmed),
    clear: () => send(undefined, false),
  };
}
