import { languages } from '@iol/domain';
import type { ReactNode } from 'react';
import { chooseLanguage, useAppDispatch } from '../api';
import { useCommonStrings, useLanguage } from '../i18n';
import { Segmented } from './form/segmented';

const options = languages.map((value) => ({ value, label: value.toUpperCase() }));

export function LanguageSwitch(): ReactNode {
  const dispatch = useAppDispatch();
  return (
    <Segmented
      label={useCommonStrings().language}
      options={options}
      value={useLanguage()}
      onChange={(language) => void dispatch(chooseLanguage(language))}
    />
  );
}
