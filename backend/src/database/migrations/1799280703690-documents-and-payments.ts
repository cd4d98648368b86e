import { SqlMigration } from '../sql-migration';

export class DocumentsAndPayments1799280703690 extends SqlMigration {
  readonly statements = [
    `CREATE TABLE "payment_sessions" ("id" text NOT NULL, "amount" bigint NOT NULL, "status" text NOT NULL, "bankReference" text, CONSTRAINT "payment_sessions_bank_reference_once" UNIQUE ("bankReference"), CONSTRAINT "PK_164d466559b8efd0968d7c2dc9a" PRIMARY KEY ("id"))`,
    `CREATE TABLE "top_ups" ("id" uuid NOT NULL, "createdAt" TIMESTAMP WITH TIME ZONE NOT NULL, "userId" uuid NOT NULL, "amount" bigint NOT NULL, "status" text NOT NULL, "gateway" text NOT NULL, "reference" text NOT NULL, "reason" text, "expiresAt" TIMESTAMP WITH TIME ZONE, CONSTRAINT "UQ_2b094fdd6b666a719f412b6147a" UNIQUE ("reference"), CONSTRAINT "PK_8e4e0bba38282ae0fb06751ea81" PRIMARY KEY ("id"))`,
    `CREATE INDEX "IDX_3181c20281c4013e907ca4ef88" ON "top_ups"  ("status", "id") WHERE gateway = 'transfer'`,
    `CREATE INDEX "IDX_5c099c976c8478c7a6f271c638" ON "top_ups"  ("expiresAt") WHERE status = 'pending'`,
    `CREATE INDEX "IDX_3d9cd4dd2474362413e0598997" ON "top_ups"  ("userId", "id") WHERE status = 'pending'`,
    `CREATE TABLE "documents" ("id" uuid NOT NULL, "createdAt" TIMESTAMP WITH TIME ZONE NOT NULL, "userId" uuid NOT NULL, "type" text NOT NULL, "fileUrl" text NOT NULL, "status" text NOT NULL, "reason" text, "reviewedAt" TIMESTAMP WITH TIME ZONE, CONSTRAINT "PK_ac51aa5181ee2036f5ca482857c" PRIMARY KEY ("id"))`,
    `CREATE INDEX "IDX_cb6c2a4ab3683e0c58a2462ca4" ON "documents"  ("id") WHERE status = 'pending'`,
    `CREATE UNIQUE INDEX "IDX_0766238a16248daa73869b3f01" ON "documents"  ("userId", "type")`,
    `CREATE TABLE "withdrawals" ("id" uuid NOT NULL, "createdAt" TIMESTAMP WITH TIME ZONE NOT NULL, "userId" uuid NOT NULL, "amount" bigint NOT NULL, "method" text NOT NULL, "accountDetails" text NOT NULL, "status" text NOT NULL, "isClosing" boolean NOT NULL, "payableAt" TIMESTAMP WITH TIME ZONE NOT NULL, "reference" text, "reason" text, "decidedAt" TIMESTAMP WITH TIME ZONE, CONSTRAINT "withdrawals_amount_positive" CHECK (amount > 0), CONSTRAINT "PK_9871ec481baa7755f8bd8b7c7e9" PRIMARY KEY ("id"))`,
    `CREATE INDEX "IDX_61b74b1662d216d4107480a65b" ON "withdrawals"  ("status", "id")`,
    `CREATE INDEX "IDX_d0971ce60a026ac354aca12599" ON "withdrawals"  ("userId", "id")`,
    `ALTER TABLE "top_ups" ADD CONSTRAINT "FK_c1e88187ac2925298c7527e4a8f" FOREIGN KEY ("userId") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION`,
    `ALTER TABLE "documents" ADD CONSTRAINT "FK_e300b5c2e3fefa9d6f8a3f25975" FOREIGN KEY ("userId") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION`,
    `ALTER TABLE "withdrawals" ADD CONSTRAINT "FK_79a3949e02a4652fb2b2a0ccd4e" FOREIGN KEY ("userId") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION`,
  ];
}
