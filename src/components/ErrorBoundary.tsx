import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { Component, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface ErrorBoundaryState {
  hasFailed: boolean;
}

export class ErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { hasFailed: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasFailed: true };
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
