import type { QueueSizes } from '@intercity/api-client';
import type { ComponentType } from 'react';
import type { common } from '../i18n/en/common';
import { AuditPage } from '../pages/AuditPage';
import { BooksPage } from '../pages/books/BooksPage';
import { CasesPage } from '../pages/cases/CasesPage';
import { OperatorsPage } from '../pages/operators/OperatorsPage';
import { OverviewPage } from '../pages/overview/OverviewPage';
import { TransfersPage } from '../pages/payments/TransfersPage';
import { WithdrawalsPage } from '../pages/payments/WithdrawalsPage';
import { PriceGuidePage } from '../pages/PriceGuidePage';
import { UsersPage } from '../pages/users/UsersPage';
import { VerificationPage } from '../pages/verification/VerificationPage';

interface Section {
  name: keyof typeof common.pages;
  path: string;
  page: ComponentType;
  queue?: Exclude<keyof QueueSizes, 'sosIds'>;
}

export const SECTIONS: Section[] = [
  { name: 'overview', path: '/overview', page: OverviewPage },
  { name: 'cases', path: '/cases', page: CasesPage, queue: 'cases' },
  { name: 'verification', path: '/verification', page: VerificationPage, queue: 'documents' },
  { name: 'withdrawals', path: '/withdrawals', page: WithdrawalsPage, queue: 'withdrawals' },
  { name: 'transfers', path: '/transfers', page: TransfersPage, queue: 'transfers' },
  { name: 'users', path: '/users', page: UsersPage },
  { name: 'priceGuide', path: '/price-guide', page: PriceGuidePage },
  { name: 'books', path: '/books', page: BooksPage },
  { name: 'operators', path: '/operators', page: OperatorsPage },
  { name: 'audit', path: '/audit', page: AuditPage },
];
