import type { ReactElement } from "react";

import { Text } from "./Text";

export function Wordmark(): ReactElement {
  // Pacifico's last glyph overhangs its advance width, which Android clips without the padding.
  return (
    <Text variant="wordmark" color="brandAccent" allowFontScaling={false} style={{ flexShrink: 0, paddingRight: 4 }}>
      Evenside
    </Text>
  );
}
