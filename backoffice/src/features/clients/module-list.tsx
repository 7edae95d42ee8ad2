import { modules, type Module } from '@iol/domain';
import type { ReactNode } from 'react';
import { useStrings, useWords } from '../../i18n';
import { strings } from './strings';

export function ModuleList({ enabled }: { enabled: Module[] }): ReactNode {
  const t = useStrings(strings);
  const words = useWords();
  if (enabled.length === modules.length) return t.allModules;
  return enabled.map((module) => words.module[module]).join(', ') || t.noModules;
}
