import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { Component, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from './states/EmptyState';

interface ErrorBoundaryProps {
  /** Called before the children mount again. */
  onReset: () => void;
  children: ReactNode;
}

function CrashScreen({ onRestart }: { onRestart: () => void }) {
  const { t } = useTranslation();
  return (
    <View className="flex-1 justify-center bg-background">
      <EmptyState
        icon={CircleAlert}
        title={t('common.crashTitle')}
        message={t('common.crashMessage')}
        action={{ label: t('common.restart'), onPress: onRestart }}
      />
    </View>
  );
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasFailed: boolean }> {
  override state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  /** A failure at start is retried once without the user, who has no screen to lose yet. */
  override componentDidMount() {
    if (this.state.hasFailed) this.restart();
  }

  private restart = () => {
    this.props.onReset();
    this.setState({ hasFailed: false });
  };

  override render() {
    return this.state.hasFailed ? <CrashScreen onRestart={this.restart} /> : this.props.children;
  }
}
