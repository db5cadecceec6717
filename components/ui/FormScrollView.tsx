import { createContext, use, useCallback, useEffect, useRef, type ReactNode, type RefObject } from 'react';
import {
  ScrollView,
  StyleSheet,
  View,
  type LayoutChangeEvent,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { SPACING } from '@/core/theme/tokens';

interface FocusedField {
  view: View;
  spaceBelow: number;
}

/** Keeps `field` in view until the returned function is called. */
type TrackField = (field: FocusedField) => () => void;

const TrackFieldContext = createContext<TrackField | null>(null);

/** While `isFocused`, keeps the returned ref's view, and `spaceBelow` points after it, above the keyboard. */
export function useVisibleWhileFocused(isFocused: boolean, spaceBelow: number): RefObject<View | null> {
  const trackField = use(TrackFieldContext);
  const viewRef = useRef<View>(null);
  useEffect(() => {
    if (isFocused && viewRef.current) return trackField?.({ view: viewRef.current, spaceBelow });
  }, [isFocused, spaceBelow, trackField]);
  return viewRef;
}

interface FormScrollViewProps {
  contentStyle: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Scrolls to the focused field. The platforms reveal at most its caret, without its error or suggestions. */
export function FormScrollView({ contentStyle, children }: FormScrollViewProps): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const focusedField = useRef<FocusedField | null>(null);
  const viewport = useRef({ offset: 0, height: Infinity });

  const revealFocusedField = useCallback(() => {
    const field = focusedField.current;
    if (!field || !contentRef.current) return;
    field.view.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const bottom = top + height + field.spaceBelow + SPACING.sm;
      // If the field and its space do not both fit, the field's top wins.
      const offset = Math.min(top, bottom - viewport.current.height);
      if (offset > viewport.current.offset) scrollViewRef.current?.scrollTo({ y: offset });
    });
  }, []);

  const trackField = useCallback<TrackField>(
    (field) => {
      focusedField.current = field;
      revealFocusedField();
      return () => {
        if (focusedField.current === field) focusedField.current = null;
      };
    },
    [revealFocusedField],
  );

  function updateViewportHeight({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const hasShrunk = layout.height < viewport.current.height;
    viewport.current.height = layout.height;
    if (hasShrunk) revealFocusedField();
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.container}
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => (viewport.current.offset = nativeEvent.contentOffset.y)}
      onLayout={updateViewportHeight}
    >
      <View ref={contentRef} style={contentStyle}>
        <TrackFieldContext value={trackField}>{children}</TrackFieldContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ container: { flexGrow: 1 } });
