import { Component, type ContextType, type ReactNode } from "react";

import { CrashScreen } from "./CrashScreen";
import { ServicesContext } from "../../hooks/useStore";

interface CrashBoundaryState {
  hasCrashed: boolean;
}

/** Reports an error that was thrown while rendering, and offers to mount its children again. */
export class CrashBoundary extends Component<{ children: ReactNode }, CrashBoundaryState> {
  static override contextType = ServicesContext;

  override state = { hasCrashed: false };

  static getDerivedStateFromError(): CrashBoundaryState {
    return { hasCrashed: true };
  }

  override componentDidCatch(error: Error): void {
    const services = this.context as ContextType<typeof ServicesContext>;
    services?.device.crashReporting.reportCrash(error);
  }

  override render(): ReactNode {
    return this.state.hasCrashed ? (
      <CrashScreen onRestart={() => this.setState({ hasCrashed: false })} />
    ) : (
      this.props.children
    );
  }
}
