import { type ComponentType, createElement, lazy, Suspense } from 'react';
import type { MapProps } from './mapProps';

// The outline of Egypt is downloaded with the first map. If that fails, the frame stays empty.
const DrawnMap = lazy<ComponentType<MapProps>>(() =>
  import('./DrawnMap').then(
    (loaded) => ({ default: loaded.DrawnMap }),
    () => ({ default: () => null }),
  ),
);

const DownloadedMap: ComponentType<MapProps> = (map) =>
  createElement(Suspense, null, createElement(DrawnMap, map));

export const chooseMap = (): ComponentType<MapProps> => DownloadedMap;
