import 'reflect-metadata';
import { NestFactory } from '@nestjs/core';
import { AppModule } from '../src/app.module';
import { describeApi } from '../src/http/openapi';

async function main(): Promise<void> {
  // A preview reads the controllers without creating anything, so it needs no database.
  const app = await NestFactory.create(AppModule.in({}), { preview: true, logger: ['error'] });
  console.log(JSON.stringify(describeApi(app)));
}

void main();
