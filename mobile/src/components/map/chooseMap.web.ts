import { useQuery } from '@tanstack/react-query';
import { type ComponentType, createElement } from 'react';
import type { MapProps } from './mapProps';

/** The outline of Egypt comes with the first map. As a query, a failed download is tried again. */
const DownloadedMap: ComponentType<MapProps> = (map) => {
  const { data: DrawnMap } = useQuery({
    queryKey: ['DrawnMap'],
    queryFn: () => import('./DrawnMap').then((loaded) => loaded.DrawnMap),
    gcTime: Infinity,
  });
  return DrawnMap && createElement(DrawnMap, map);
};

export const chooseMap = (): ComponentType<MapProps> => DownloadedMap;
