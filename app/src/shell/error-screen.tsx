import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { View } from 'react-native';
import { useCommonStrings, useStrings } from '../i18n';
import { usePorts } from '../ports';
import { Button, EmptyState, themed } from '../ui';
import { strings } from './strings';

function Apology({ onRetry }: { onRetry(): void }): ReactNode {
  const t = useStrings(strings);
  return (
    <View style={useStyles().page}>
      <EmptyState icon={TriangleAlert} title={t.crashed} hint={t.crashedHint}>
        <Button label={useCommonStrings().tryAgain} onPress={onRetry} />
      </EmptyState>
    </View>
  );
}

interface Props {
  /** Puts a header around the apology, where there is a screen to go back to. */
  frame?(apology: ReactNode): ReactNode;
  children: ReactNode;
}

/** Reports a crash while drawing, and offers to draw afresh. The session and unsent work live outside it. */
export function Recoverable({ frame = (apology) => apology, children }: Props): ReactNode {
  const { monitor } = usePorts();
  return (
    <ErrorBoundary
      onError={(error) => monitor.report(error, 'crash')}
      fallbackRender={({ resetErrorBoundary }) => frame(<Apology onRetry={() => resetErrorBoundary()} />)}
    >
      {children}
    </ErrorBoundary>
  );
}

const useStyles = themed((colours) => ({
  page: { flex: 1, justifyContent: 'center', backgroundColor: colours.page },
}));
