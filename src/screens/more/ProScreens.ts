import { createContext } from 'react';

/** The names of the screens whose routes are marked `pro`. The navigator provides them. */
export const ProScreens = createContext<readonly string[]>([]);
