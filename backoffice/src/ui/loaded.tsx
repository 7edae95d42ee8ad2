import { describeFailure, type Failure } from '@iol/contract';
import { Alert, Button, Center, Loader, Stack } from '@mantine/core';
import { CircleAlert } from 'lucide-react';
import type { ReactNode } from 'react';
import type { Read } from '../api';
import { useCommonStrings, useLanguage } from '../i18n';

export function FailureAlert({ failure }: { failure: Failure | undefined }): ReactNode {
  const language = useLanguage();
  return (
    failure && (
      <Alert color="red" icon={<CircleAlert />} title={describeFailure(failure, language)}>
        {failure.errors?.map(({ message }, index) => (
          <div key={index}>{message}</div>
        ))}
      </Alert>
    )
  );
}

/** Draws a read's data, or else that it is loading or has failed. */
export function Loaded<Data>({ read, children }: { read: Read<Data>; children(data: Data): ReactNode }): ReactNode {
  const t = useCommonStrings();
  return (
    <>
      {read.failure && (
        <Stack align="flex-start">
          <FailureAlert failure={read.failure} />
          <Button variant="light" loading={read.isFetching} onClick={read.refresh}>
            {t.tryAgain}
          </Button>
        </Stack>
      )}
      {read.data !== undefined
        ? children(read.data)
        : !read.failure && (
            <Center p="xl">
              <Loader role="progressbar" aria-label={t.loading} />
            </Center>
          )}
    </>
  );
}
