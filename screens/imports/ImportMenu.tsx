import type { ReactElement } from "react";

export function ImportMenu(_props: { target: "contacts" | "catalogItems" }): ReactElement | null {
  return null;
}
