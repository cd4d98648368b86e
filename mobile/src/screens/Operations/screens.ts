import type { OperationsRoutes } from '../../navigation/routes/operations';
import type { ScreenTable } from '../../navigation/screenTable';

export const OPERATIONS_SCREENS: ScreenTable<OperationsRoutes> = {};
