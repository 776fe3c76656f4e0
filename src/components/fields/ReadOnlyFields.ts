import { createContext } from 'react';

/** While its value is true, no field inside takes typing or picking. */
export const ReadOnlyFields = createContext(false);
