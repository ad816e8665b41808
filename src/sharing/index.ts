export { CaptureProvider } from "./components/CaptureProvider";
export { IMAGE_WIDTH, ImageFrame } from "./components/ImageFrame";
export { useImageSharing } from "./hooks";
export type { ShareableImage } from "./types";
