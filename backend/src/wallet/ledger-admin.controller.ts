import { Controller, Get } from '@nestjs/common';
import { OperatorsOnly } from '../access/access.decorators';
import { Returns } from '../http/routes';
import { Reconciliation, ReconciliationReport } from './reconciliation';

@OperatorsOnly()
@Controller('admin/ledger')
export class LedgerAdminController {
  constructor(private readonly reconciliation: Reconciliation) {}

  @Get('reconciliation')
  @Returns(ReconciliationReport)
  reconcileLedger(): Promise<ReconciliationReport> {
    return this.reconciliation.run();
  }
}
