import React, {
  createContext,
  useContext,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AboveKeyboard } from '../../utils/device/AboveKeyboard';
import { announce } from '../../utils/device/announce';
import { shape, themedStyles } from './theme';

const TAB_BAR_HEIGHT = 56;
const FOOTER_HEIGHT = 68;

interface Action {
  label: string;
  onPress(): void;
}
type Toast = (text: string, action?: Action) => void;

interface Message {
  text: string;
  action?: Action;
}

const ToastContext = createContext<Toast>(() => {});

function ToastBar({ text, action, onDismiss }: Message & { onDismiss(): void }): ReactElement {
  const styles = useStyles();
  return (
    <Snackbar
      visible
      elevation={0}
      duration={action ? Snackbar.DURATION_LONG : Snackbar.DURATION_SHORT}
      action={action && { ...action, contentStyle: styles.action, labelStyle: styles.actionLabel }}
      onDismiss={onDismiss}
      wrapperStyle={styles.place}
      style={styles.bar}
    >
      {text}
    </Snackbar>
  );
}

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  const [shown, setShown] = useState<Message & { count: number }>();
  const toast: Toast = (text, action) => {
    setShown(last => ({ text, action, count: (last?.count ?? 0) + 1 }));
    announce(action ? `${text} ${action.label} is available.` : text);
  };
  return (
    <ToastContext value={toast}>
      {children}
      <AboveKeyboard bottom={insets.bottom + TAB_BAR_HEIGHT}>
        {shown && (
          <ToastBar
            key={shown.count}
            text={shown.text}
            action={shown.action}
            // Its action may already have raised the next toast, which stays.
            onDismiss={() => setShown(latest => (latest === shown ? undefined : latest))}
          />
        )}
      </AboveKeyboard>
    </ToastContext>
  );
}

export function useToast(): Toast {
  return useContext(ToastContext);
}

/** Runs a one-tap job, such as a write, and shows why if it fails. Resolves to whether it worked. */
export function useAttempt(): (job: () => Promise<unknown>) => Promise<boolean> {
  const toast = useToast();
  return async job => {
    try {
      await job();
      return true;
    } catch (error) {
      toast((error as Error).message);
      return false;
    }
  };
}

const useStyles = themedStyles(colors => ({
  // Above a screen's main button, which is often what is tapped next.
  place: {
    position: 'relative',
    maxWidth: shape.column,
    alignSelf: 'center',
    paddingBottom: FOOTER_HEIGHT,
  },
  bar: { borderRadius: shape.radius, borderWidth: shape.edge, borderColor: colors.edge },
  action: { minHeight: shape.target },
  actionLabel: { color: colors.onEnamel, fontSize: 16, fontWeight: '700' },
}));
