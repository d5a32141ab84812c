import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useActions, useDictionary } from '@/hooks/use-app-store';
import { useSingleFlight } from '@/hooks/use-single-flight';

export function LoadErrorScreen({ cause }: { cause: 'readFailed' | 'newerFormat' }): ReactElement {
  const { common, startup } = useDictionary();
  const retry = useSingleFlight(useActions().load);
  return (
    <Screen>
      {cause === 'newerFormat' ? (
        <EmptyState
          headingLevel={1}
          icon="system-update"
          title={startup.newerFormatTitle}
          message={startup.newerFormatMessage}
        />
      ) : (
        <EmptyState
          headingLevel={1}
          icon="priority-high"
          title={startup.readFailedTitle}
          message={startup.readFailedMessage}
        >
          <Button label={common.retry} icon="refresh" variant="primary" onPress={retry} />
        </EmptyState>
      )}
    </Screen>
  );
}
