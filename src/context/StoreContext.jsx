import { createContext, useContext, useSyncExternalStore } from 'react';
import { openRepositories } from '../storage/openRepositories';
import { useServices } from './ServicesContext';

const StoreContext = createContext(null);

// Android can mount a new root in the same runtime while the old one still has
// a tap in flight. Two in-memory copies of the store would overwrite each other.
const repositoriesByServices = new WeakMap();

function getRepositories(services) {
  if (!repositoriesByServices.has(services)) {
    repositoriesByServices.set(services, openRepositories(services));
  }
  return repositoriesByServices.get(services);
}

export const StoreProvider = ({ children }) => (
  <StoreContext value={getRepositories(useServices())}>{children}</StoreContext>
);

export function useRepositories() {
  return useContext(StoreContext);
}

/** `selectValue` receives `{ status, tags, settings }`; its result must be stable. */
export function useStoreValue(selectValue) {
  const { storeState } = useRepositories();
  return useSyncExternalStore(storeState.subscribe, () =>
    selectValue(storeState.getValue()),
  );
}

export function useTags() {
  return useStoreValue(state => state.tags);
}

export function useTag(tagId) {
  return useStoreValue(state => state.tags.find(tag => tag.id === tagId));
}

export function useHistory(tagId) {
  const { tapRepository } = useRepositories();
  return useStoreValue(() => tapRepository.readHistory(tagId));
}

export function useSettings() {
  const settings = useStoreValue(state => state.settings);
  return { ...settings, appearance: settings.appearance ?? 'system' };
}
