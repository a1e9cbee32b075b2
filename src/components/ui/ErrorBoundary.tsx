import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { Component, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Logger } from '@/lib/logger/types';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface ErrorBoundaryState {
  hasFailed: boolean;
}

interface ErrorBoundaryProps {
  logger: Logger;
  children: ReactNode;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { hasFailed: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasFailed: true };
  }

  override componentDidCatch(error: unknown): void {
    this.props.logger.logError('Rendering failed', error);
  }

  override render(): ReactNode {
    if (!this.state.hasFailed) return this.props.children;
    return (
      <View className="flex-1 justify-center bg-background p-6">
        <EmptyState
          icon={RotateCw}
          title="Something went wrong"
          message="Your nights and notes are safe on this phone."
        >
          <Button label="Try again" onPress={() => this.setState({ hasFailed: false })} />
        </EmptyState>
      </View>
    );
  }
}
