import type { ReactNode } from "react";

export function AppLockGate({ children }: { children: ReactNode }): ReactNode {
  return children;
}
