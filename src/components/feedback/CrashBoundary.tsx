import { Component, type ReactNode } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Button } from '@/components/inputs/Button';
import { FormScreen } from '@/components/layout/FormScreen';

import { EmptyState } from './EmptyState';

interface CrashBoundaryProps {
  /** Adds a "Go back" button beside "Try again". */
  onBack?: () => void;
  /** Set inside a sheet, which has no page to fill. */
  inSheet?: boolean;
  children: ReactNode;
}

/** Shows a way back in place of children that throw while rendering. Needs a safe area provider above it. */
export class CrashBoundary extends Component<CrashBoundaryProps, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true };
  }

  override render(): ReactNode {
    const { onBack, inSheet, children } = this.props;
    if (!this.state.crashed) return children;
    const wayBack = (
      <>
        <EmptyState
          icon="warning-outline"
          tone="error"
          title="This could not be shown"
          detail="If you had just confirmed a change, Activity shows what became of it."
          action={{ label: 'Try again', onPress: () => this.setState({ crashed: false }) }}
        />
        {onBack && <Button variant="text" label="Go back" onPress={onBack} />}
      </>
    );
    if (inSheet) return <SafeAreaView edges={['bottom']}>{wayBack}</SafeAreaView>;
    return <FormScreen centered>{wayBack}</FormScreen>;
  }
}
