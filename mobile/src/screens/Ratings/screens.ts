import type { RatingsRoutes } from '../../navigation/routes/ratings';
import type { ScreenTable } from '../../navigation/screenTable';

export const RATINGS_SCREENS: ScreenTable<RatingsRoutes> = {};
