import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { layout } from "../../constants/styles";

interface CoveredViewProps {
  isCovered: boolean;
  children: ReactNode;
}

/** Keeps VoiceOver and TalkBack out of content while a sheet or a dialog covers it. */
export function CoveredView({ isCovered, children }: CoveredViewProps): ReactElement {
  return (
    <View
      collapsable={false}
      accessibilityElementsHidden={isCovered}
      importantForAccessibility={isCovered ? "no-hide-descendants" : "auto"}
      style={layout.fill}
    >
      {children}
    </View>
  );
}
