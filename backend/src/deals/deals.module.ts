import { Global, Module } from '@nestjs/common';
import { Deals } from './deals';

@Global()
@Module({ providers: [Deals], exports: [Deals] })
export class DealsModule {}
