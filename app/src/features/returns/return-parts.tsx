import type { ReturnLine, ReturnRequest } from '@iol/contract';
import { describeProduct, formatInstant, returnWords, statusWhenKept, type ReturnStatus } from '@iol/domain';
import type { ReactNode } from 'react';
import { useClient } from '../../api';
import { useStrings } from '../../i18n';
import { Badge, SplitRow, Stack, Text, useLabelText, type Tone } from '../../ui';

const tones: Record<ReturnStatus, Tone> = {
  pending: 'amber',
  accepted: 'green',
  partly_accepted: 'brand',
  rejected: 'red',
  withdrawn: 'neutral',
};

/** The title beside the return's status, over when it was asked for. */
export function ReturnHeading({ title, request }: { title: string; request: ReturnRequest }): ReactNode {
  return (
    <SplitRow end={<Badge tone={tones[request.status]} label={useStrings(returnWords).status[request.status]} />}>
      <Text variant="strong">{title}</Text>
      <Text variant="caption">{formatInstant(request.createdAt, useClient().timeZone)}</Text>
    </SplitRow>
  );
}

export function ReturnLineText({ line }: { line: ReturnLine }): ReactNode {
  const words = useStrings(returnWords);
  const product = describeProduct(line.product);
  return (
    <Stack gap="hair">
      <SplitRow
        end={
          <Text variant="label" colour={tones[line.outcome]}>
            {words.status[line.outcome]}
          </Text>
        }
      >
        <Text variant="label">{line.serial ? product : `${line.qty} × ${product}`}</Text>
      </SplitRow>
      <Text variant="caption">{useLabelText()(line)}</Text>
      <Text variant="caption">{[words.reason[line.reason], line.reasonText].filter(Boolean).join(': ')}</Text>
      {line.outcome === 'rejected' && <Text variant="caption">{words.kept[statusWhenKept(line.reason)]}</Text>}
      {line.supplierComment ? (
        <Text variant="caption" colour="ink">
          {words.supplierComment(line.supplierComment)}
        </Text>
      ) : null}
    </Stack>
  );
}
