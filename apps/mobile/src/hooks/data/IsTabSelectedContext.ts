import { createContext } from 'react';

/**
 * `false` inside a tab other than the selected one. Such a tab is not read again after a change. Its outdated
 * results are dropped instead, so that it loads like a new screen when it is next selected.
 */
export const IsTabSelectedContext = createContext(true);
