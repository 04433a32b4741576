import { createContext, useContext, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

const ScrollerContext = createContext(null);

const ROOM_ABOVE = 160;

/** The part of a screen or sheet that scrolls. */
export function Scroller(props) {
  const scroller = useRef(null);
  return (
    <ScrollerContext value={scroller}>
      <ScrollView ref={scroller} keyboardShouldPersistTaps="handled" {...props} />
    </ScrollerContext>
  );
}

/** Scrolls its children into view when they appear. */
export function Revealed({ children }) {
  const scroller = useContext(ScrollerContext);
  const view = useRef(null);
  const reveal = () =>
    view.current?.measureLayout(scroller.current.getInnerViewRef(), (_left, top) =>
      scroller.current?.scrollTo({ y: Math.max(0, top - ROOM_ABOVE), animated: false }),
    );
  return (
    <View ref={view} onLayout={reveal} style={styles.revealed}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ revealed: { flexShrink: 1 } });
