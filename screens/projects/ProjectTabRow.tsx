import { type ReactElement, useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import {
  type LayoutRectangle,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from "react-native";

import { AppText, Icon, Touchable } from "../../components";
import { spacing, TOUCH_TARGET_SIZE } from "../../constants/theme";
import { useTheme } from "../../hooks/useTheme";
import type { ProjectProps, ProjectTabName } from "../../types/navigation";
import { UnreadBadge } from "../chat/UnreadBadge";

interface ProjectTabRowProps extends ProjectProps {
  tabNames: readonly ProjectTabName[];
  selectedTab: ProjectTabName;
  onSelect(tab: ProjectTabName): void;
}

/** A scrolling row of tabs that keeps the selected one in view. */
export function ProjectTabRow({
  projectId,
  tabNames,
  selectedTab,
  onSelect,
}: ProjectTabRowProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { width: windowWidth } = useWindowDimensions();
  const scrollViewRef = useRef<ScrollView>(null);
  const [tabCenters, setTabCenters] = useState<Partial<Record<ProjectTabName, number>>>({});
  const [contentWidth, setContentWidth] = useState(0);
  const [isAtStart, setIsAtStart] = useState(true);
  const selectedCenter = tabCenters[selectedTab] ?? 0;

  useEffect(() => {
    scrollViewRef.current?.scrollTo({ x: Math.max(0, selectedCenter - windowWidth / 2) });
  }, [selectedCenter, windowWidth]);

  function storeTabCenter(tab: ProjectTabName, { x, width }: LayoutRectangle): void {
    setTabCenters((centers) => ({ ...centers, [tab]: x + width / 2 }));
  }

  return (
    <View>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        role="tablist"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.row}
        scrollEventThrottle={100}
        onScroll={(event) => setIsAtStart(event.nativeEvent.contentOffset.x <= 0)}
        onContentSizeChange={(width) => setContentWidth(width)}
      >
        {tabNames.map((tab) => {
          const isSelected = tab === selectedTab;
          return (
            <Touchable
              key={tab}
              role="tab"
              aria-selected={isSelected}
              onPress={() => onSelect(tab)}
              onLayout={(event) => storeTabCenter(tab, event.nativeEvent.layout)}
              style={styles.tab}
            >
              <AppText
                weight={isSelected ? "semibold" : "medium"}
                color={isSelected ? "primary" : "textSecondary"}
                style={styles.label}
              >
                {t(`projects.tabs.${tab}`)}
              </AppText>
              {tab === "chat" && <UnreadBadge projectId={projectId} />}
              {isSelected && (
                <View style={[styles.indicator, { backgroundColor: colors.primary }]} />
              )}
            </Touchable>
          );
        })}
      </ScrollView>
      {/* Unscrolled, the row can end exactly between two tabs and look complete. */}
      {isAtStart && Math.floor(contentWidth) > windowWidth && (
        <View style={[styles.overflowHint, { backgroundColor: colors.surface }]}>
          <Icon name="chevron-right" />
        </View>
      )}
    </View>
  );
}

const TAB_PADDING = 11;

const styles = StyleSheet.create({
  row: { flexGrow: 1, justifyContent: "center", paddingHorizontal: spacing.lg - TAB_PADDING },
  tab: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: TAB_PADDING,
  },
  overflowHint: {
    position: "absolute",
    top: 0,
    bottom: 0,
    right: 0,
    justifyContent: "center",
    pointerEvents: "none",
  },
  label: { fontSize: 15 },
  indicator: { position: "absolute", bottom: 0, left: TAB_PADDING, right: TAB_PADDING, height: 3 },
});
