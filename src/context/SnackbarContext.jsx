import {
  createContext,
  useContext,
  useState,
  useSyncExternalStore,
} from 'react';
import { createObservable } from '../domain/observable';

const SnackbarContext = createContext(null);

/** A snackbar is `{ message, action?: { label, onPress }, data? }`. */
function createSnackbarController() {
  const { subscribe, getValue, setValue } = createObservable(null);
  return {
    subscribe,
    getSnackbar: getValue,
    showSnackbar: setValue,
    hideSnackbar: () => setValue(null),
  };
}

export const SnackbarProvider = ({ children }) => {
  const [controller] = useState(createSnackbarController);
  return <SnackbarContext value={controller}>{children}</SnackbarContext>;
};

export function useSnackbarController() {
  return useContext(SnackbarContext);
}

export function useVisibleSnackbar() {
  const { subscribe, getSnackbar } = useSnackbarController();
  return useSyncExternalStore(subscribe, getSnackbar);
}
