import { createContext, useCallback, useContext, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { TOAST_MS } from '../../config/app';
import { SIZE } from '../../config/theme';

type Options = { action?: { label: string; onPress: () => void }; /** Stays longer. */ isError?: boolean };
type ShowToast = (message: string, options?: Options) => void;

const ToastContext = createContext<ShowToast>(() => undefined);

export const useToast = (): ShowToast => useContext(ToastContext);

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [toast, setToast] = useState<(Options & { message: string; key: number }) | null>(null);
  const show = useCallback<ShowToast>(
    (message, options) => setToast((last) => ({ ...options, message, key: (last?.key ?? 0) + 1 })),
    [],
  );
  return (
    <ToastContext value={show}>
      {children}
      {toast && (
        <Snackbar
          key={toast.key}
          visible
          action={toast.action}
          duration={toast.action || toast.isError ? TOAST_MS.long : TOAST_MS.plain}
          onDismiss={() => setToast(null)}
          wrapperStyle={styles.wrapper}
          testID="toast"
        >
          {toast.message}
        </Snackbar>
      )}
    </ToastContext>
  );
}

// Clear of the tab bar and of the button above it.
const styles = StyleSheet.create({ wrapper: { bottom: SIZE.toastLift } });
