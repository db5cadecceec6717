import { NavigationContext } from '@react-navigation/native';
import { use, useId, useLayoutEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { createStore, useStore, type StoreApi } from 'zustand';

import { createRequiredContext } from '@/core/createRequiredContext';

/** The content of each open overlay by id, from the lowest to the topmost. */
type OverlayStore = StoreApi<ReadonlyMap<string, ReactNode>>;

const [OverlayContext, useOverlayStore] = createRequiredContext<OverlayStore>('OverlayHost');

/**
 * Draws overlays above the navigator. React Native's Modal is not used, because iOS cannot present
 * a modal or the share sheet while another modal closes, and because a modal hides the toast.
 */
export function OverlayHost({ children }: { children: ReactNode }): ReactNode {
  const [store] = useState<OverlayStore>(() => createStore(() => new Map()));
  const overlays = useStore(store);
  return (
    <OverlayContext value={store}>
      <View style={styles.content} collapsable={false} aria-hidden={overlays.size > 0}>
        {children}
      </View>
      {[...overlays].map(([id, content], index) => (
        <View
          key={id}
          style={StyleSheet.absoluteFill}
          collapsable={false}
          aria-hidden={index < overlays.size - 1}
        >
          {content}
        </View>
      ))}
    </OverlayContext>
  );
}

/** Renders `children` in the `OverlayHost`. Of the contexts in between, only navigation carries over. */
export function Overlay({ children }: { children: ReactNode }): null {
  const store = useOverlayStore();
  const navigation = use(NavigationContext);
  const id = useId();

  useLayoutEffect(() => {
    const content = <NavigationContext value={navigation}>{children}</NavigationContext>;
    store.setState((overlays) => new Map(overlays).set(id, content), true);
  }, [children, id, navigation, store]);

  useLayoutEffect(
    () => () =>
      store.setState((overlays) => new Map([...overlays].filter(([overlayId]) => overlayId !== id)), true),
    [id, store],
  );

  return null;
}

const styles = StyleSheet.create({ content: { flex: 1 } });
