import { createContext, useContext } from 'react';

export const ScreenShown = createContext(true);

/** False while another screen or tab covers this one. */
export const useIsScreenShown = (): boolean => useContext(ScreenShown);
