import { Component, type ReactNode } from 'react';
import { EmptyState } from './empty-state.component';

interface Props {
  children: ReactNode;
  /** Left out on a screen that has nothing behind it. */
  goBack?(): void;
}

/** Confines a crash to one screen. The queue lives outside React, so nothing is lost. */
export class CrashBoundary extends Component<Props, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true };
  }

  override render(): ReactNode {
    const { children, goBack } = this.props;
    if (!this.state.crashed) return children;
    return (
      <EmptyState
        icon="construct-outline"
        title="This screen had a problem"
        text="Your trips and everything you logged are safe on this phone."
        action={
          goBack
            ? { label: 'Go back', onPress: goBack }
            : {
                label: 'Try again',
                onPress: () => this.setState({ crashed: false }),
              }
        }
      />
    );
  }
}
