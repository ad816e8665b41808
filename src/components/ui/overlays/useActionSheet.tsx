import compact from "lodash/compact";
import { View } from "react-native";

import { spacing } from "@/theme";

import type { IconName } from "../Icon";
import { IconTile } from "../Marks";
import { ListRow } from "../Rows";
import { useOverlay } from "./OverlayProvider";
import { Sheet } from "./Sheet";

type SheetAction<Result> = {
  icon: IconName;
  label: string;
  caption?: string;
  isDestructive?: boolean;
  onPress(): Result | Promise<Result>;
};

type ActionSheet<Result> = { title: string; subtitle?: string; actions: (SheetAction<Result> | false)[] };

/** Returns a function that shows a menu and resolves with the chosen action's result, or undefined if dismissed. */
export function useActionSheet(): <Result = void>(sheet: ActionSheet<Result>) => Promise<Result | undefined> {
  const showOverlay = useOverlay();
  return async <Result,>({ title, subtitle, actions }: ActionSheet<Result>) => {
    const chosenAction = await showOverlay<SheetAction<Result>>((close) => (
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
    return chosenAction?.onPress();
  };
}
