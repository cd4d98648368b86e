export type ServicesRoutes = {
  ServiceRequest: { requestId: string };
};
