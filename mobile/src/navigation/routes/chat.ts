import type { DealKind } from '@intercity/domain/deals';

export type ChatRoutes = {
  Chat: { kind: DealKind; id: string };
};
