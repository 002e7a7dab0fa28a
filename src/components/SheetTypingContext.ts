import { createContext } from 'react';

/** Tells the enclosing sheet, if there is one, that the user has typed in one of its fields. */
export const SheetTypingContext = createContext<(() => void) | null>(null);
