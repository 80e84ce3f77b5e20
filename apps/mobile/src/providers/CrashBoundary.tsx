import { Component, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CenteredPage } from '../components/layout/CenteredPage';
import { EmptyState } from '../components/states/EmptyState';

function CrashScreen({ onRestart }: { onRestart: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <CenteredPage>
      <EmptyState
        icon="construct-outline"
        tone="warning"
        title={t('common.crashTitle')}
        message={t('common.crashMessage')}
        action={{ label: t('common.restart'), icon: 'refresh', onPress: onRestart }}
      />
    </CenteredPage>
  );
}

/** Replaces the screens after a rendering error. The queue and the sync loop live outside it and keep running. */
export class CrashBoundary extends Component<PropsWithChildren, { hasCrashed: boolean }> {
  state = { hasCrashed: false };

  static getDerivedStateFromError(): { hasCrashed: boolean } {
    return { hasCrashed: true };
  }

  render(): ReactNode {
    if (!this.state.hasCrashed) return this.props.children;
    return <CrashScreen onRestart={() => this.setState({ hasCrashed: false })} />;
  }
}
