import { useServices } from '@Contexts/ServicesContext';
import { getText } from '@Locales/getText';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, type ReactElement, type ReactNode, useEffect } from 'react';
import { AppText } from './AppText';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { ScreenLayout } from './ScreenLayout';
import { ScreenScrollView } from './ScreenScrollView';

interface ErrorBoundaryProps {
  /** Called before `children` mount again. */
  onReset: () => void;
  children: ReactNode;
}

interface ErrorBoundaryState {
  errorText: string | null;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { errorText: null };

  static getDerivedStateFromError(error: unknown): ErrorBoundaryState {
    return { errorText: String(error) };
  }

  private readonly resetError = (): void => {
    this.props.onReset();
    this.setState({ errorText: null });
  };

  override render(): ReactNode {
    const { errorText } = this.state;
    if (errorText === null) return this.props.children;
    return <ErrorScreen errorText={errorText} onReset={this.resetError} />;
  }
}

interface ErrorScreenProps {
  errorText: string;
  onReset: () => void;
}

function ErrorScreen({ errorText, onReset }: ErrorScreenProps): ReactElement {
  const { splashScreen } = useServices();

  // The splash is still visible when the error comes from the first screen.
  useEffect(() => {
    void splashScreen.hideSplash();
  }, [splashScreen]);

  return (
    <ScreenLayout>
      <ScreenScrollView>
        <EmptyState
          icon={TriangleAlert}
          hueId="amber"
          title={getText('common.crash.title')}
          description={getText('common.crash.description')}
        >
          <Button label={getText('common.crash.action')} onPress={onReset} />
        </EmptyState>
        <AppText selectable variant="caption" isSecondary isCentered numberOfLines={4}>
          {errorText}
        </AppText>
      </ScreenScrollView>
    </ScreenLayout>
  );
}
