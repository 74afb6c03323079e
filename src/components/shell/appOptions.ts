import { createContext, Fragment, type ComponentType, type PropsWithChildren } from 'react';

export interface AppOptions {
  /** Wraps every screen, sheet and toast. It can read the services and replace the insets. */
  Wrapper: ComponentType<PropsWithChildren>;
}

export const DEFAULT_APP_OPTIONS: AppOptions = { Wrapper: Fragment };

/** Carries the options of the entry point to the root layout, below the router's own providers. */
export const AppOptionsContext = createContext(DEFAULT_APP_OPTIONS);
