import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactElement } from "react";

/** Declares the parameters of a route whose screen is not built yet. */
export function declareScreen<Params extends Record<string, unknown> | undefined>(): (
  props: StaticScreenProps<Params>,
) => ReactElement | null {
  return () => null;
}
