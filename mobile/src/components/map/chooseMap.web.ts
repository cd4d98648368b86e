import type { ComponentType } from 'react';
import { DrawnMap } from './DrawnMap';
import type { MapProps } from './mapProps';

export const chooseMap = (): ComponentType<MapProps> => DrawnMap;
