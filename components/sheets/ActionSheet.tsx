import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";

import { BottomSheet } from "./BottomSheet";
import { spacing } from "../../constants/theme";
import type { Action } from "../basics/Button";
import { Icon } from "../basics/Icon";
import { IconButton } from "../basics/IconButton";
import { ListRow } from "../lists/ListRow";

export interface MenuAction extends Required<Action> {
  description?: string;
  isDestructive?: boolean;
}

interface ActionMenuProps {
  title: string;
  /** `false` entries are skipped, so that a condition can stand in the list. */
  actions: readonly (MenuAction | false)[];
}

export function ActionSheet({
  title,
  actions,
  onClose,
}: ActionMenuProps & { onClose(): void }): ReactElement {
  return (
    <BottomSheet title={title} onClose={onClose}>
      <ScrollView contentContainerStyle={styles.list}>
        {actions
          .filter((action) => action !== false)
          .map(({ label, description, icon, isDestructive, onPress }) => (
            <ListRow
              key={label}
              title={label}
              subtitle={description}
              titleColor={isDestructive ? "error" : "text"}
              leading={<Icon name={icon} color={isDestructive ? "error" : "primary"} />}
              trailing={null}
              onPress={() => {
                onClose();
                onPress();
              }}
            />
          ))}
      </ScrollView>
    </BottomSheet>
  );
}

/** The overflow button of a top bar or a row, with its sheet. */
export function ActionMenu({ title, actions }: ActionMenuProps): ReactElement | null {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  if (!actions.some(Boolean)) {
    return null;
  }
  return (
    <>
      <IconButton
        icon="dots-vertical"
        label={t("common.moreActions")}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ActionSheet title={title} actions={actions} onClose={() => setIsOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  list: { paddingBottom: spacing.sm },
});
