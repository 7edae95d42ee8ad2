import { languages, type Language } from '@iol/domain';
import { SegmentedControl } from '@mantine/core';
import type { ReactNode } from 'react';
import { useSession, useWrite } from '../api';
import { useCommonStrings } from '../i18n';

const options = languages.map((value) => ({ value, label: value.toUpperCase() }));

export function LanguageSwitch(): ReactNode {
  const { language, chooseLanguage, isSignedIn } = useSession();
  const updateMe = useWrite('updateMe');
  function choose(locale: Language): void {
    chooseLanguage(locale);
    if (isSignedIn) updateMe.run({ locale });
  }
  return (
    <SegmentedControl<Language>
      aria-label={useCommonStrings().language}
      data={options}
      value={language}
      onChange={choose}
    />
  );
}
