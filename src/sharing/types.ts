import type { ReactElement } from "react";

export type ShareableImage = {
  /** Without the extension. */
  fileName: string;
  /** The layout width of `content`, in points. */
  width: number;
  content: ReactElement;
};
