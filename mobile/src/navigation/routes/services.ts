export type ServicesRoutes = {
  NewServiceRequest: undefined;
  ServiceRequest: { requestId: string };
};
