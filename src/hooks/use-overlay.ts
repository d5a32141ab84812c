import { type ComponentType, createContext } from 'react';

import { useRequiredContext } from './use-required-context';

/** OverlayHost passes `onClose` to every dialog and menu that it shows. */
export interface OverlayProps {
  onClose: () => void;
}

/** Shows `component` above everything else. `props` are fixed at this call, so it reads live data from the store. */
export type OpenOverlay = <Props extends OverlayProps>(
  component: ComponentType<Props>,
  props: Omit<Props, 'onClose'>,
) => void;

export const OpenOverlayContext = createContext<OpenOverlay | null>(null);

export function useOpenOverlay(): OpenOverlay {
  return useRequiredContext(OpenOverlayContext, 'OverlayHost');
}
