import { type ComponentType, type ReactElement, type ReactNode, useRef, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { useAppStore } from '@/hooks/use-app-store';
import { type OpenOverlay, OpenOverlayContext, type OverlayProps } from '@/hooks/use-overlay';

import { FADE_IN, FADE_OUT } from './animations';
import { TouchShield } from './TouchShield';

interface Layer {
  id: number;
  Component: ComponentType<OverlayProps>;
  props: object;
}

/**
 * Stacks dialogs and menus above `children` as ordinary views. React Native's Modal is not used because iOS cannot present
 * one while another is closing, closes a system picker along with it, and draws it above toasts.
 */
export function OverlayHost({ children }: { children: ReactNode }): ReactElement {
  const [layers, setLayers] = useState<readonly Layer[]>([]);
  const { store, actions } = useAppStore();
  const lastLayerId = useRef(0);

  const openOverlay: OpenOverlay = (component, props) => {
    lastLayerId.current += 1;
    const layer = { id: lastLayerId.current, Component: component as Layer['Component'], props };
    Keyboard.dismiss();
    // Toasts are drawn above overlays, where an Undo button would cover other controls.
    if (store.getState().toast?.actions) actions.dismissToast();
    // A double tap asks for the same overlay twice.
    setLayers((openLayers) => (openLayers.at(-1)?.Component === layer.Component ? openLayers : [...openLayers, layer]));
  };

  function closeLayer(id: number): void {
    setLayers((openLayers) => openLayers.filter((layer) => layer.id !== id));
  }

  return (
    <OpenOverlayContext value={openOverlay}>
      <View aria-hidden={layers.length > 0} collapsable={false} style={styles.content}>
        {children}
      </View>
      {layers.map(({ id, Component, props }, index) => (
        <Animated.View
          key={id}
          aria-hidden={index < layers.length - 1}
          entering={FADE_IN}
          exiting={FADE_OUT}
          style={StyleSheet.absoluteFill}
        >
          <Component {...props} onClose={() => closeLayer(id)} />
        </Animated.View>
      ))}
      <TouchShield key={`shield-${layers.at(-1)?.id}`} />
    </OpenOverlayContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
