import type { DealKind } from '@intercity/domain/deals';

export type OperationsRoutes = {
  Report: { kind: DealKind; id: string };
};
