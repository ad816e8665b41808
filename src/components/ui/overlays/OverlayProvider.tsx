import uniqueId from "lodash/uniqueId";
import { createContext, useCallback, useContext, useEffect, useState, type ReactElement, type ReactNode } from "react";
import { Keyboard, StyleSheet, View } from "react-native";

/**
 * Shows the element that `render` returns above the navigator, and resolves with the value passed to `close`.
 * `render` runs once, so the element keeps its own state; it has no navigation context.
 */
type ShowOverlay = <Result = void>(
  render: (close: (result?: Result) => void) => ReactElement,
) => Promise<Result | undefined>;

type Overlay = { id: string; element: ReactElement };

const DOUBLE_TAP_INTERVAL_MS = 300;

const OverlayContext = createContext<ShowOverlay | null>(null);

/** Covers the screen briefly after it mounts, so that the second half of a double tap reaches nothing. */
function TouchBlocker(): ReactElement | null {
  const [isActive, setIsActive] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsActive(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, []);
  return isActive ? <View aria-hidden collapsable={false} style={StyleSheet.absoluteFill} /> : null;
}

// Overlays are ordinary views: iOS cannot present a share sheet or picker while a native modal is closing.
export function OverlayProvider({ children }: { children: ReactNode }): ReactElement {
  const [overlays, setOverlays] = useState<Overlay[]>([]);

  const showOverlay = useCallback<ShowOverlay>(
    (render) =>
      new Promise((resolve) => {
        const id = uniqueId();
        const element = render((result) => {
          setOverlays((current) => current.filter((overlay) => overlay.id !== id));
          resolve(result);
        });
        Keyboard.dismiss();
        setOverlays((current) => [...current, { id, element }]);
      }),
    [],
  );

  return (
    <OverlayContext value={showOverlay}>
      <View collapsable={false} aria-hidden={overlays.length > 0} style={styles.content}>
        {children}
      </View>
      {overlays.map(({ id, element }, index) => (
        <View key={id} collapsable={false} aria-hidden={index < overlays.length - 1} style={StyleSheet.absoluteFill}>
          {element}
          <TouchBlocker />
        </View>
      ))}
    </OverlayContext>
  );
}

export function useOverlay(): ShowOverlay {
  const showOverlay = useContext(OverlayContext);
  if (!showOverlay) throw new Error("useOverlay requires an OverlayProvider");
  return showOverlay;
}

const styles = StyleSheet.create({ content: { flex: 1 } });
