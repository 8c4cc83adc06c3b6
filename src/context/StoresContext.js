import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

export const StoresContext = createContext(null);

/** For actions. It never causes a render. */
export const useStores = () => useContext(StoresContext);

/** Renders again when what `select` takes from the named store changes. */
export const useStoreState = (name, select) =>
  useStore(useStores()[name], select);
