import type { LoggedChange } from '@iol/contract';
import { Anchor, Group, Text } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { useCommonStrings, useLanguage, useStrings } from '../../i18n';
import { Aside } from '../../ui';
import { actions } from './actions';
import { describeValue, fieldLabels } from './details';
import { strings } from './strings';
import { subjectPrefixes } from './subjects';

const FIRST_NAMES = 3;

export function Names({ subjects }: Pick<LoggedChange, 'subjects'>): ReactNode {
  const [language, { andMore }] = [useLanguage(), useCommonStrings()];
  const [shown, setShown] = useState(FIRST_NAMES);
  const names = subjects.map(({ kind, name }) => `${subjectPrefixes[kind]?.[language] ?? ''} ${name}`.trim());
  if (names.length === 0) return null;
  return (
    <span style={{ overflowWrap: 'anywhere' }}>
      {names.slice(0, shown).join(' · ')}{' '}
      {names.length > shown && (
        <Anchor component="button" inherit onClick={() => setShown(names.length)}>
          {andMore(names.length - shown)}
        </Anchor>
      )}
    </span>
  );
}

export function Author({ by, actorName }: LoggedChange): ReactNode {
  const t = useStrings(strings);
  return (
    <>
      {by === 'command' ? t.command : actorName}
      {by === 'token' && <Aside>{t.token}</Aside>}
    </>
  );
}

export function Act({ action, subjects }: LoggedChange): ReactNode {
  const language = useLanguage();
  return (
    <>
      <Text inherit fw={600} miw={200}>
        {actions[action]?.[language] ?? strings[language].otherChange}
      </Text>
      <Names subjects={subjects.filter(({ kind }) => kind !== 'client')} />
    </>
  );
}

export function Details({ details }: LoggedChange): ReactNode {
  const language = useLanguage();
  return (
    <Group gap="0 1em" maw={380} fz="xs">
      {details.map(({ field, before, value }) => {
        const now = describeValue(field, value, language);
        const was = before !== undefined && (describeValue(field, before, language) || '—');
        return (
          (now || was) && (
            <span key={field}>
              <Text span inherit c="dimmed">
                {fieldLabels[field][language]}: {was && <del>{was}</del>}
                {was && ' → '}
              </Text>
              {now || '—'}
            </span>
          )
        );
      })}
    </Group>
  );
}
