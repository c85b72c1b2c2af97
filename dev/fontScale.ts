/** Simulates a phone's text size setting, which react-native-web ignores. */
import type { ReactNode } from "react";
import { Dimensions, StyleSheet, Text, TextInput, type TextProps } from "react-native";

/** What `forwardRef` returns, and so what `Text` and `TextInput` are in react-native-web. */
interface ForwardRefComponent {
  render: (props: TextProps, ref: unknown) => ReactNode;
}

function getMultiplier(props: TextProps, fontScale: number): number {
  // The browser cannot shrink a text until it fits, so such a text keeps its size.
  if (props.allowFontScaling === false || props.adjustsFontSizeToFit) {
    return 1;
  }
  return Math.min(fontScale, props.maxFontSizeMultiplier ?? Infinity);
}

function scaleTextProps(props: TextProps, fontScale: number): TextProps {
  const multiplier = getMultiplier(props, fontScale);
  const { fontSize, lineHeight } = StyleSheet.flatten([props.style]);
  const scaledStyle = {
    fontSize: fontSize && fontSize * multiplier,
    lineHeight: lineHeight && lineHeight * multiplier,
  };
  return { ...props, style: [props.style, scaledStyle] };
}

/** Scales the font size and line height of texts and inputs. Call it before the first render. */
export function applyFontScale(fontScale: number): void {
  for (const component of [Text, TextInput] as unknown as ForwardRefComponent[]) {
    const { render } = component;
    component.render = (props, ref) => render(scaleTextProps(props, fontScale), ref);
  }
  Dimensions.get("window").fontScale = fontScale;
  Dimensions.addEventListener("change", ({ window }) => {
    window.fontScale = fontScale;
  });
}
