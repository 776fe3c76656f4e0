import React, { Component, type ReactElement, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { reloadApp } from '../../utils/device/reload';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { space, themedStyles } from './theme';

interface Props {
  title: string;
  text: string;
  action: string;
  onPress(): void;
  children?: ReactNode;
}

/** Fills the window when the app itself can't go on. It needs no navigator. */
export function ErrorScreen({ title, text, action, onPress, children }: Props): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView role="main" style={styles.ground} contentContainerStyle={styles.centered}>
      <EmptyState icon="alert-circle-outline" title={title} text={text}>
        <Button kind="main" label={action} onPress={onPress} />
        {children}
      </EmptyState>
    </ScrollView>
  );
}

/** Keeps one failing screen from blanking the whole app. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { error?: Error }> {
  state: { error?: Error } = {};

  static getDerivedStateFromError(error: Error): { error: Error } {
    return { error };
  }

  /** A tab left open through a release asks for code that the server no longer has. */
  private async tryAgain(): Promise<void> {
    await reloadApp();
    this.setState({ error: undefined });
  }

  render(): ReactNode {
    const { error } = this.state;
    return error ? (
      <ErrorScreen
        title="This screen didn’t open"
        text={`Your records are safe. ${error.message}`}
        action="Try again"
        onPress={() => this.tryAgain()}
      />
    ) : (
      this.props.children
    );
  }
}

const useStyles = themedStyles(colors => ({
  ground: { backgroundColor: colors.ground },
  centered: { flexGrow: 1, justifyContent: 'center', padding: space.xl },
}));
