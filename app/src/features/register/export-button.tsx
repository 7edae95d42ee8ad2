import type { RegisterFilter } from '@iol/contract';
import Download from 'lucide-react-native/icons/download';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import { useState, type ReactNode } from 'react';
import { useStrings } from '../../i18n';
import { DocumentButton, IconButton, Notice, Sheet, Text } from '../../ui';
import { strings } from './strings';

export function ExportButton({ filter, isFiltered }: { filter: RegisterFilter; isFiltered: boolean }): ReactNode {
  const t = useStrings(strings);
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <IconButton icon={Download} label={t.export} onPress={() => setOpen(true)} />
      {isOpen && (
        <Sheet title={t.export} onClose={() => setOpen(false)}>
          <Text>{isFiltered ? t.exportMatches : t.exportAll}</Text>
          <Notice message={t.exportWarning} />
          <DocumentButton name="exportRegisterXlsx" input={filter} icon={FileSpreadsheet} label="Excel (XLSX)" />
          <DocumentButton name="exportRegisterCsv" input={filter} icon={FileText} label="CSV" look="secondary" />
        </Sheet>
      )}
    </>
  );
}
