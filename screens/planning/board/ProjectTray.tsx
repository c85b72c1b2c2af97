import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";

import type { Board } from "./useBoard";
import type { BoardDrag } from "./useBoardDrag";
import { AppText, Icon, Touchable, useFontScale } from "../../../components";
import { layout } from "../../../constants/styles";
import { radii, spacing, TOUCH_TARGET_SIZE } from "../../../constants/theme";
import { useCompanyTable } from "../../../hooks/useRecords";
import { useTheme } from "../../../hooks/useTheme";
import { useTints } from "../../../hooks/useTints";
import type { Project } from "../../../types/records";

/** Moving up by this distance starts a drag, while moving sideways scrolls the tray. */
const DRAG_ACTIVATION_DISTANCE = 6;
/** At the default text size. */
const MAX_CHIP_WIDTH = 216;
/** A longer name is cut off, so its chip adds what tells it apart on the board. */
const MAX_VISIBLE_NAME_LENGTH = 22;

interface ProjectTrayProps {
  board: Board;
  drag: BoardDrag;
  onPress(projectId: string): void;
}

export function ProjectTray({ board, drag, onPress }: ProjectTrayProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const getTint = useTints();
  const maxWidth = MAX_CHIP_WIDTH * useFontScale();
  const contactsById = useCompanyTable("contacts");

  function renderProject({ id, name, contactId }: Project): ReactElement {
    const { container: backgroundColor, text: color } = getTint(id);
    const contact = contactsById[contactId];
    const distinction =
      name.length > MAX_VISIBLE_NAME_LENGTH && board.projectLabels.get(id)?.distinction;
    const isDragged = drag.item?.projectId === id && !drag.item.assignment;
    const gesture = drag
      .createGesture(() => ({ projectId: id }))
      .activeOffsetY(-DRAG_ACTIVATION_DISTANCE);
    return (
      <GestureDetector gesture={gesture} touchAction="pan-x">
        <View collapsable={false}>
          <Touchable
            disabled={isDragged}
            onPress={() => onPress(id)}
            style={[styles.chip, { backgroundColor, maxWidth }]}
          >
            <Icon name="drag-vertical" size={20} />
            <View style={layout.shrink}>
              <AppText variant="small" weight="semibold" numberOfLines={1} style={{ color }}>
                {name}
              </AppText>
              <AppText variant="caption" numberOfLines={1} style={{ color }}>
                {[distinction, contact?.company || contact?.name].filter(Boolean).join(" · ")}
              </AppText>
            </View>
          </Touchable>
        </View>
      </GestureDetector>
    );
  }

  return (
    <View style={[styles.tray, { borderColor: colors.outline }]}>
      <AppText variant="caption" color="textSecondary" style={styles.hint}>
        {t("planning.board.hint")}
      </AppText>
      <FlatList
        horizontal
        data={board.openProjects}
        renderItem={({ item }) => renderProject(item)}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tray: { gap: 6, paddingVertical: spacing.sm, borderTopWidth: 1 },
  hint: { paddingHorizontal: spacing.lg },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  chip: {
    flexDirection: "row",
    alignItems: "center",
    gap: 2,
    minHeight: TOUCH_TARGET_SIZE,
    paddingLeft: spacing.xs,
    paddingRight: spacing.md,
    borderRadius: radii.tile,
  },
});
