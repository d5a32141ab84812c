import { type ReactElement, useEffect } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import type { ErrorFallbackProps } from '@/components/ui/ErrorBoundary';
import { Screen } from '@/components/ui/Screen';
import { useDictionary, useServices } from '@/hooks/use-app-store';

export function CrashScreen({ onRetry }: ErrorFallbackProps): ReactElement {
  const { common, startup } = useDictionary();
  const services = useServices();

  // After an error in the first render, the splash screen would still cover this screen.
  useEffect(() => {
    services.hideSplashScreen();
  }, [services]);

  return (
    <Screen>
      <EmptyState headingLevel={1} icon="priority-high" title={startup.crashTitle} message={startup.crashMessage}>
        <Button label={common.retry} icon="refresh" variant="primary" onPress={onRetry} />
      </EmptyState>
    </Screen>
  );
}
