import type { ServicesRoutes } from '../../navigation/routes/services';
import type { ScreenTable } from '../../navigation/screenTable';
import { NewServiceRequestScreen } from './NewServiceRequestScreen';
import { ServiceRequestScreen } from './ServiceRequestScreen';

export const SERVICES_SCREENS: ScreenTable<ServicesRoutes> = {
  NewServiceRequest: {
    component: NewServiceRequestScreen,
    path: 'services/new',
    accent: 'services',
  },
  ServiceRequest: {
    component: ServiceRequestScreen,
    path: 'services/:requestId',
    accent: 'services',
  },
};
