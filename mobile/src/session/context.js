import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import { runtimeOf } from './runtime.js';

const RuntimeContext = createContext(null);
export const WorkspaceContext = createContext(null);

export const RuntimeProvider = ({ device, children }) => (
  <RuntimeContext value={runtimeOf(device)}>{children}</RuntimeContext>
);

export const useRuntime = () => useContext(RuntimeContext);
export const useDevice = () => useRuntime().device;
export const useSession = (select) => useStore(useRuntime().session.store, select);
export const usePolicy = () => useSession((state) => state.policy);
export const useUser = () => useSession((state) => state.user);
export const useOnline = () => useSession((state) => state.online);
export const useLocalPrefs = (select) => useStore(useRuntime().localPrefs, select);

/** For signed-in screens only. */
export const useWorkspace = () => useContext(WorkspaceContext);
