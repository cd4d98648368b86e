import type { OperationsRoutes } from '../../navigation/routes/operations';
import type { ScreenTable } from '../../navigation/screenTable';
import { ReportScreen } from './ReportScreen';

export const OPERATIONS_SCREENS: ScreenTable<OperationsRoutes> = {
  Report: { component: ReportScreen, path: 'report/:kind/:id', accent: 'profile' },
};
