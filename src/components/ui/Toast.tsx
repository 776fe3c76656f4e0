import React, {
  createContext,
  useCallback,
  useContext,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { shape } from './theme';

interface Action {
  label: string;
  onPress(): void;
}
type Toast = (text: string, action?: Action) => void;

const ToastContext = createContext<Toast>(() => {});

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [shown, setShown] = useState<{ text: string; action?: Action; key: number }>();
  const toast = useCallback<Toast>(
    (text, action) => setShown(last => ({ text, action, key: (last?.key ?? 0) + 1 })),
    [],
  );
  return (
    <ToastContext value={toast}>
      {children}
      {shown && (
        <Snackbar
          key={shown.key}
          visible
          duration={shown.action ? 7000 : 4000}
          action={shown.action}
          onDismiss={() => setShown(undefined)}
          wrapperStyle={styles.clearOfBars}
        >
          {shown.text}
        </Snackbar>
      )}
    </ToastContext>
  );
}

export function useToast(): Toast {
  return useContext(ToastContext);
}

/** Runs a one-tap job, such as a write, and shows why if it fails. Resolves to whether it worked. */
export function useAttempt(): (job: () => Promise<unknown>) => Promise<boolean> {
  const toast = useToast();
  return useCallback(
    async job => {
      try {
        await job();
        return true;
      } catch (error) {
        toast((error as Error).message);
        return false;
      }
    },
    [toast],
  );
}

const styles = StyleSheet.create({
  // Above the tab bar and a screen's main button, which is often what is tapped next.
  clearOfBars: { bottom: 124, maxWidth: shape.column, alignSelf: 'center' },
});
