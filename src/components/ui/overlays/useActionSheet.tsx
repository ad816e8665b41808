import compact from "lodash/compact";
import { View } from "react-native";

import { spacing } from "@/theme";

import type { Action } from "../IconButton";
import { IconTile } from "../marks";
import { ListRow } from "../rows";
import { useOverlay } from "./OverlayProvider";
import { Sheet } from "./Sheet";

type SheetAction = Action & { caption?: string; isDestructive?: boolean };

type ActionSheet = { title: string; subtitle?: string; actions: (SheetAction | false)[] };

/** Returns a function that shows a menu and resolves once the chosen action has finished. */
export function useActionSheet(): (sheet: ActionSheet) => Promise<void> {
  const showOverlay = useOverlay();
  return async ({ title, subtitle, actions }) => {
    const chosenAction = await showOverlay<SheetAction>((close) => (
      <Sheet title={title} subtitle={subtitle} onClose={() => close()}>
        <View style={{ marginHorizontal: -spacing.card }}>
          {compact(actions).map((action, index) => (
            <ListRow
              key={index}
              title={action.label}
              caption={action.caption}
              color={action.isDestructive ? "error" : "text"}
              leading={<IconTile icon={action.icon} size={40} tone={action.isDestructive ? "error" : "primary"} />}
              trailing={null}
              onPress={() => close(action)}
            />
          ))}
        </View>
      </Sheet>
    ));
    await chosenAction?.onPress();
  };
}
