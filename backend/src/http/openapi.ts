import type { INestApplication } from '@nestjs/common';
import { DocumentBuilder, type OpenAPIObject, SwaggerModule } from '@nestjs/swagger';

export function describeApi(app: INestApplication): OpenAPIObject {
  const outline = new DocumentBuilder()
    .setTitle('Intercity Ridesharing')
    .setDescription('Prices are whole EGP and amounts are piastres. Times are Cairo time.')
    .setVersion('1')
    .addBearerAuth()
    .addSecurityRequirements('bearer')
    .build();
  // A controller method's name becomes the name of the client's call.
  return SwaggerModule.createDocument(app, outline, {
    operationIdFactory: (_controller, method) => method,
  });
}
