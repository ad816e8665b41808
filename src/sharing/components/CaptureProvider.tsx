import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from "react";
import { PixelRatio, StyleSheet, View } from "react-native";

import { layoutStyles, MaxFontScaleContext } from "@/components/ui";
import { useServices } from "@/services";
import { darkTheme, ThemeProvider, useTheme } from "@/theme";

import type { ShareableImage } from "../types";

const MIN_PIXEL_WIDTH = 1080;
/** Lets the native side mount and draw the resized canvas before it is captured. */
const DRAW_DELAY_MS = 50;

type CaptureRequest = { image: ShareableImage; resolve(base64: Promise<string>): void };

/** Resolves with a base64 PNG. */
type CaptureImage = (image: ShareableImage) => Promise<string>;

const CaptureContext = createContext<CaptureImage | null>(null);

/** Lays the image out in a fixed theme and font size, enlarged until it is `MIN_PIXEL_WIDTH` pixels wide. */
function CaptureCanvas({ image, resolve }: CaptureRequest): ReactElement {
  const { display } = useServices();
  const canvasRef = useRef<View>(null);
  const [contentHeight, setContentHeight] = useState(0);
  const canvasWidth = Math.max(image.width, Math.ceil(MIN_PIXEL_WIDTH / PixelRatio.get()));
  const scale = canvasWidth / image.width;

  useEffect(() => {
    const canvas = canvasRef.current;
    if (contentHeight === 0 || !canvas) return;
    const timer = setTimeout(() => resolve(display.captureView(canvas)), DRAW_DELAY_MS);
    return () => clearTimeout(timer);
  }, [contentHeight, display, resolve]);

  return (
    <View ref={canvasRef} collapsable={false} style={{ width: canvasWidth, height: Math.floor(contentHeight * scale) }}>
      <View
        testID="capture-content"
        onLayout={(event) => setContentHeight(event.nativeEvent.layout.height)}
        style={[styles.content, { width: image.width, transform: [{ scale }] }]}
      >
        <ThemeProvider theme={darkTheme}>
          <MaxFontScaleContext value={1}>{image.content}</MaxFontScaleContext>
        </ThemeProvider>
      </View>
    </View>
  );
}

/** Mounts each requested image behind `children`: a view must be in the window to be captured. */
export function CaptureProvider({ children }: { children: ReactNode }): ReactElement {
  const { colors } = useTheme();
  const [requests, setRequests] = useState<CaptureRequest[]>([]);
  const [activeRequest] = requests;

  const captureImage = useCallback<CaptureImage>(
    (image) =>
      new Promise<string>((resolve) => setRequests((current) => [...current, { image, resolve }])).finally(() =>
        setRequests((current) => current.slice(1)),
      ),
    [],
  );

  return (
    <CaptureContext value={captureImage}>
      {activeRequest && (
        <View aria-hidden style={[StyleSheet.absoluteFill, styles.captureLayer]}>
          <CaptureCanvas {...activeRequest} />
        </View>
      )}
      <View style={[layoutStyles.fill, { backgroundColor: colors.background }]}>{children}</View>
    </CaptureContext>
  );
}

export function useCaptureImage(): CaptureImage {
  const captureImage = useContext(CaptureContext);
  if (!captureImage) throw new Error("useCaptureImage requires a CaptureProvider");
  return captureImage;
}

const styles = StyleSheet.create({
  captureLayer: { overflow: "hidden", pointerEvents: "none" },
  content: { position: "absolute", top: 0, left: 0, transformOrigin: "top left" },
});
