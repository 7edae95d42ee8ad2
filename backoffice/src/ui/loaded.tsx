import { describeFailure, type Failure } from '@iol/contract';
import { Alert, Box, Button, Center, Group, Loader } from '@mantine/core';
import { CircleAlert } from 'lucide-react';
import type { ReactNode } from 'react';
import type { Read } from '../api';
import { useCommonStrings, useLanguage } from '../i18n';
import { RecordLink } from './cells';
import { formatMoment } from './format-moment';

/** The children are the way forward. */
export function FailureAlert({ failure, children }: { failure: Failure | undefined; children?: ReactNode }): ReactNode {
  const language = useLanguage();
  if (!failure) return null;
  const details = failure.errors?.map(({ message }, index) => <div key={index}>{message}</div>);
  return (
    <Alert color="red" icon={<CircleAlert />} title={describeFailure(failure, language)}>
      {(details || children) && (
        <>
          {details}
          {children}
        </>
      )}
    </Alert>
  );
}

export function NotFound(): ReactNode {
  return (
    <FailureAlert failure={{ code: 'not_found' }}>
      <RecordLink to="/">{useCommonStrings().toFirstPage}</RecordLink>
    </FailureAlert>
  );
}

export function ReadFailure({
  read: { data, failure, isFetching, refresh, readAt },
}: {
  read: Read<unknown>;
}): ReactNode {
  const t = useCommonStrings();
  if (failure?.code === 'not_found') return <NotFound />;
  return (
    <FailureAlert failure={failure}>
      <Group gap="sm">
        <Button size="compact-sm" variant="default" loading={isFetching} onClick={refresh}>
          {t.tryAgain}
        </Button>
        {data && readAt ? t.lastUpdated(formatMoment(new Date(readAt).toISOString())) : null}
      </Group>
    </FailureAlert>
  );
}

/** Draws a read's data, or else that it is loading or has failed. */
export function Loaded<Data>({ read, children }: { read: Read<Data>; children(data: Data): ReactNode }): ReactNode {
  const t = useCommonStrings();
  return (
    <>
      {read.failure && (
        <Box mb="xs">
          <ReadFailure read={read} />
        </Box>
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
