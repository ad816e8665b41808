import { Component, type ReactNode } from "react";

import { FailureScreen } from "@/components/ui";
import type { CrashReporter } from "@/services";

type Props = { crashReporter: CrashReporter; children: ReactNode };

type State = { hasError: boolean };

/** Recovering mounts `children` again, which restarts navigation at the first screen. */
export class ErrorBoundary extends Component<Props, State> {
  override state = { hasError: false };

  static getDerivedStateFromError(): State {
    return { hasError: true };
  }

  override componentDidCatch(error: unknown): void {
    void this.props.crashReporter.report(error);
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <FailureScreen
        title="Something went wrong"
        message="This screen ran into a problem. Everything you saved is still on this phone."
        actionLabel="Back to start"
        onAction={() => this.setState({ hasError: false })}
      />
    );
  }
}
