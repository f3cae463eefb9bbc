import { Component, type ReactElement, type ReactNode } from 'react';
import { Page } from '@/components/base/Page';
import { EmptyState } from '@/components/base/States';
import { baseText } from '@/components/base/words';
import { useOnline } from '@/hooks/useOnline';
import { useText } from '@/hooks/useText';
import { api } from '@/services/api/api';
import { useAppDispatch } from '@/store/hooks';

function Crashed({ onRetry }: { onRetry: () => void }): ReactElement {
  const text = useText(baseText);
  const dispatch = useAppDispatch();
  const isOnline = useOnline();
  function retry(): void {
    // A stored reply may be the cause. Offline, the others could not be read again.
    if (isOnline) dispatch(api.util.resetApiState());
    onRetry();
  }
  return (
    <Page title={text.crashedTitle}>
      <EmptyState
        icon="alert-circle"
        tone="warning"
        title={text.crashed}
        message={text.crashedHelp}
        action={{ label: text.retry, onPress: retry }}
      />
    </Page>
  );
}

class ScreenBoundary extends Component<{ children: ReactNode }, { hasCrashed: boolean }> {
  override state = { hasCrashed: false };

  static getDerivedStateFromError(): { hasCrashed: boolean } {
    return { hasCrashed: true };
  }

  override render(): ReactNode {
    if (!this.state.hasCrashed) return this.props.children;
    return <Crashed onRetry={() => this.setState({ hasCrashed: false })} />;
  }
}

/** A navigator's `screenLayout`: a screen that throws takes neither Back nor the tabs with it. */
export function withBoundary({ children }: { children: ReactNode }): ReactElement {
  return <ScreenBoundary>{children}</ScreenBoundary>;
}
