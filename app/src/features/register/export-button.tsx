import type { RegisterFilter } from '@iol/contract';
import Download from 'lucide-react-native/icons/download';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { useStrings } from '../../i18n';
import { DocumentButton, Notice, Sheet, SheetButton, Text } from '../../ui';
import { strings } from './strings';

export function ExportButton({ filter, isFiltered }: { filter: RegisterFilter; isFiltered: boolean }): ReactNode {
  const t = useStrings(strings);
  return (
    <SheetButton iconOnly icon={Download} label={t.export}>
      {(close) => (
        <Sheet title={t.export} onClose={close}>
          <Text>{isFiltered ? t.exportMatches : t.exportAll}</Text>
          <Notice message={t.exportWarning} />
          <DocumentButton name="exportRegisterXlsx" input={filter} icon={FileSpreadsheet} label="Excel (XLSX)" />
          <DocumentButton name="exportRegisterCsv" input={filter} icon={FileText} label="CSV" look="secondary" />
        </Sheet>
      )}
    </SheetButton>
  );
}
