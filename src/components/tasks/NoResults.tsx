import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useDictionary } from '@/hooks/use-app-store';
import { useTabContentBottomInset } from '@/hooks/use-content-bottom-inset';
import { useProjectView } from '@/hooks/use-project-view';

export function NoResults(): ReactElement {
  const strings = useDictionary();
  const { clearFilter } = useProjectView();
  const bottomInset = useTabContentBottomInset();
  return (
    <EmptyState
      icon="search"
      title={strings.tasks.noResultsTitle}
      message={strings.tasks.noResultsMessage}
      bottomInset={bottomInset}
    >
      <Button label={strings.tasks.clearFilter} variant="primary" onPress={clearFilter} />
    </EmptyState>
  );
}
