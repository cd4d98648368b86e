import type { SearchRoutes } from '../../navigation/routes/search';
import type { ScreenTable } from '../../navigation/screenTable';

export const SEARCH_SCREENS: ScreenTable<SearchRoutes> = {};
