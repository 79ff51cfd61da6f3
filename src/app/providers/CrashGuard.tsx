import { Component, type PropsWithChildren } from 'react';
import { Failed, Page } from '../../shared/ui/kit';

/** Catches a screen that fails to draw. The desk and its unsaved edits live above it, so they survive. */
export class CrashGuard extends Component<
  PropsWithChildren,
  { error: unknown }
> {
  override state = { error: null };

  static getDerivedStateFromError(error: unknown) {
    return { error };
  }

  override render() {
    const { error } = this.state;
    return error === null ? (
      this.props.children
    ) : (
      <Page>
        <Failed
          title="This screen couldn't be shown"
          error={error}
          onRetry={() => this.setState({ error: null })}
        />
      </Page>
    );
  }
}
