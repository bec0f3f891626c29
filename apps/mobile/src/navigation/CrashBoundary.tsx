import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, type ReactNode } from 'react';

import { ApiError } from '@/api/error';
import { i18n } from '@/i18n/i18n';
import { EmptyState } from '@/ui/EmptyState';
import { ErrorState } from '@/ui/ErrorState';

import { ScreenLoadError } from './route';

interface Props {
  children: ReactNode;
  frame: (message: ReactNode) => ReactNode;
}

interface State {
  crash: { error: unknown } | null;
}

/** Shows a way to try again in place of a screen that threw. */
export class CrashBoundary extends Component<Props, State> {
  override state: State = { crash: null };

  static getDerivedStateFromError(error: unknown): State {
    return { crash: { error } };
  }

  override componentWillUnmount(): void {
    this.forgetFailedLoad();
  }

  private forgetFailedLoad(): void {
    const error = this.state.crash?.error;
    if (error instanceof ScreenLoadError) error.forget();
  }

  private readonly retry = (): void => {
    this.forgetFailedLoad();
    this.setState({ crash: null });
  };

  override render(): ReactNode {
    const { crash } = this.state;
    if (!crash) return this.props.children;

    return this.props.frame(
      crash.error instanceof ScreenLoadError ? (
        <ErrorState error={new ApiError('offline')} onRetry={this.retry} />
      ) : (
        <EmptyState
          icon={TriangleAlert}
          title={i18n.t('states.crashTitle')}
          message={i18n.t('states.crashMessage')}
          action={{ label: i18n.t('common.retry'), onPress: this.retry }}
        />
      ),
    );
  }
}
