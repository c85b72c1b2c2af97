import type { ReactNode } from "react";

export function CrashBoundary({ children }: { children: ReactNode }): ReactNode {
  return children;
}
