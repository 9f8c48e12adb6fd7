// The distance by which StatusBanner moves the screens down from the top of the window.
import { createContext, useContext } from 'react';

export const StatusBannerHeightContext = createContext(0);

export function useStatusBannerHeight(): number {
  return useContext(StatusBannerHeightContext);
}
