import { createContext } from 'react';

export const IsLiveContext = createContext(false);
