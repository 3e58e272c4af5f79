import { createContext } from 'react';

/** The height of whatever floats above the tab dock. Each tab ends clear of it. */
export const AboveDock = createContext(0);
