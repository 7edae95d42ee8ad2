import { formatCylinder, formatPower, opticalDifferences, type Optics } from '@iol/domain';
import type { ReactNode } from 'react';
import { useStrings } from '../../i18n';
import { Text, useHasLargeText, VerdictPart } from '../../ui';
import { strings } from './strings';

function OpticsText({
  optics,
  caption,
  wrong = [],
}: {
  optics: Optics;
  caption?: string;
  wrong?: (keyof Optics)[];
}): ReactNode {
  const colourFor = (part: keyof Optics): 'red' | 'ink' => (wrong.includes(part) ? 'red' : 'ink');
  const cylinder = formatCylinder(optics.cylinder);
  return (
    <>
      <Text variant="strong" colour={colourFor('model')}>
        {caption ? <Text variant="label" colour="muted">{`${caption}: `}</Text> : null}
        {optics.model}
      </Text>
      {optics.dioptre !== null && (
        <Text variant="power" colour={colourFor('dioptre')}>
          {formatPower(optics.dioptre)}
        </Text>
      )}
      {cylinder ? (
        <Text variant="title" colour={colourFor('cylinder')}>
          {cylinder}
        </Text>
      ) : null}
    </>
  );
}

interface Props {
  optics: Optics;
  /** The planned lens, when this one is not it. */
  against?: Optics | null;
  hidesPlanned?: boolean;
  /** What else is said of the box. */
  children?: ReactNode;
}

/** The body of a verdict. With large text the label goes last, so that a wrong power and the planned one show together. */
export function ScannedOptics({ optics, against, hidesPlanned, children }: Props): ReactNode {
  const t = useStrings(strings);
  const hasLargeText = useHasLargeText();
  const wrong = against ? opticalDifferences(optics, against) : [];
  const difference = wrong.length > 0 && (
    <Text variant="label">{t.differsIn(wrong.map((part) => t.optics[part]).join(', '))}</Text>
  );

  if (!against || !difference || hidesPlanned) {
    return (
      <VerdictPart>
        <OpticsText optics={optics} wrong={wrong} />
        {difference}
        {children}
      </VerdictPart>
    );
  }
  return (
    <>
      <VerdictPart>
        <OpticsText caption={t.scanned} optics={optics} wrong={wrong} />
        {!hasLargeText && children}
      </VerdictPart>
      <VerdictPart>
        <OpticsText caption={t.planned} optics={against} />
      </VerdictPart>
      <VerdictPart>
        {difference}
        {hasLargeText && children && (
          <>
            <Text variant="caption">{`${t.scanned}:`}</Text>
            {children}
          </>
        )}
      </VerdictPart>
    </>
  );
}
