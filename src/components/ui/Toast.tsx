import {
  createContext,
  startTransition,
  useCallback,
  useContext,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TOAST_MS } from '../../config/app';
import { SIZE, SPACE } from '../../config/theme';
import { Text } from './Text';
import { makeStyles } from './theme';
import { Touchable } from './Touchable';

type Options = {
  action?: { label: string; onPress: () => void };
  /** Stays longer. */
  isError?: boolean;
};
type Message = Options & { text: string };
type ShowToast = (text: string, options?: Options) => void;

const ToastContext = createContext<ShowToast>(() => undefined);

export const useToast = (): ShowToast => useContext(ToastContext);

function Toast({ message, onDone }: { message: Message; onDone: () => void }): ReactElement {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const { text, action } = message;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message.text);
    const timer = setTimeout(onDone, message.action || message.isError ? TOAST_MS.long : TOAST_MS.plain);
    return () => clearTimeout(timer);
  }, [message, onDone]);

  function act(): void {
    onDone();
    action?.onPress();
  }

  // With no action on it, taps go through to what it covers.
  return (
    <View
      role="status"
      testID="toast"
      style={[styles.toast, !action && styles.passive, { bottom: bottom + SIZE.toastLift }]}
    >
      <Text variant="small" tone="onBrand" style={styles.text}>
        {text}
      </Text>
      {action && (
        <Touchable onPress={act} style={styles.action}>
          <Text variant="label" tone="accent">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const [message, setMessage] = useState<Message | null>(null);
  // As a transition, so that it does not hold up the change that it reports.
  const show = useCallback<ShowToast>(
    (text, options) => startTransition(() => setMessage({ ...options, text })),
    [],
  );
  const hide = useCallback(() => setMessage(null), []);
  // The next touch moves on from a plain message, so that "Saved" never hangs over another form.
  function noticeTouch(): boolean {
    if (message && !message.action) hide();
    return false;
  }
  return (
    <ToastContext value={show}>
      <View style={styles.app} onStartShouldSetResponderCapture={noticeTouch}>
        {children}
      </View>
      {message && <Toast message={message} onDone={hide} />}
    </ToastContext>
  );
}

const useStyles = makeStyles((colors) => ({
  app: { flex: 1 },
  toast: {
    position: 'absolute',
    left: SPACE.lg,
    right: SPACE.lg,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: SIZE.radius,
    backgroundColor: colors.brandRaised,
    boxShadow: `0 3px 8px ${colors.shadow}`,
  },
  passive: { pointerEvents: 'none' },
  text: { flex: 1, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md + 2 },
  action: { justifyContent: 'center', paddingHorizontal: SPACE.lg },
}));
