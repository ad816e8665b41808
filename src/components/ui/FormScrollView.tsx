import { useEffect, useEffectEvent, useRef, type ReactElement, type RefObject } from "react";
import { Keyboard, ScrollView, TextInput, type ScrollViewProps, type View } from "react-native";

/** Leaves room for the error text below an input. */
const BOTTOM_MARGIN = 40;

/** A `ScrollView` that scrolls its focused input into view when the keyboard shrinks it. */
export function FormScrollView(props: ScrollViewProps): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const viewport = useRef({ offset: 0, height: 0 });

  function revealFocusedInput(): void {
    const content = contentRef.current;
    if (!content) return;
    // `measureLayout` does not call back for an input outside this scroll view.
    TextInput.State.currentlyFocusedInput()?.measureLayout(content, (_left, top, _width, height) => {
      const offset = Math.min(top, top + height + BOTTOM_MARGIN - viewport.current.height);
      if (offset > viewport.current.offset) scrollRef.current?.scrollTo({ y: offset });
    });
  }

  // iOS resizes the view before "keyboardDidShow" and Android after it, so both moments are handled.
  const handleKeyboardShow = useEffectEvent(revealFocusedInput);
  useEffect(() => {
    const subscription = Keyboard.addListener("keyboardDidShow", () => handleKeyboardShow());
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      ref={scrollRef}
      innerViewRef={contentRef as RefObject<View>}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={100}
      onScroll={(event) => (viewport.current.offset = event.nativeEvent.contentOffset.y)}
      onLayout={(event) => {
        viewport.current.height = event.nativeEvent.layout.height;
        if (Keyboard.isVisible()) revealFocusedInput();
      }}
      {...props}
    />
  );
}
