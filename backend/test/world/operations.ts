import type { INestApplication, Type } from '@nestjs/common';
import { ModulesContainer } from '@nestjs/core';
import { DocumentBuilder, SwaggerModule } from '@nestjs/swagger';
import {
  GATEWAY_METADATA,
  MESSAGE_METADATA,
  PARAM_ARGS_METADATA,
} from '@nestjs/websockets/constants';
import { describeApi } from '../../src/http/openapi';
import { inlined, type Schema } from './schema';

/** A route or a socket event. */
export interface Operation {
  name: string;
  method: 'get' | 'post' | 'put' | 'patch' | 'delete' | 'emit';
  path: string;
  takesPhoto: boolean;
  /** By the parts of a request: each path parameter, `query` and `body`. */
  input: Record<string, Schema>;
  output?: Schema;
}

type Content = { content?: Record<string, { schema: Schema }> };

interface Route {
  operationId: string;
  parameters: { name: string; in: string; schema: Schema }[];
  requestBody?: Content;
  responses: Record<string, Content>;
}

function toOperation(path: string, method: string, route: Route): Operation {
  const parametersIn = (place: string) =>
    Object.fromEntries(
      route.parameters
        .filter((each) => each.in === place)
        .map(({ name, schema }) => [name, schema]),
    );
  const query = parametersIn('query');
  const [[bodyType, body] = []] = Object.entries(route.requestBody?.content ?? {});
  return {
    name: route.operationId,
    method: method as Operation['method'],
    path,
    takesPhoto: bodyType === 'multipart/form-data',
    input: {
      ...parametersIn('path'),
      ...(Object.keys(query).length > 0 && { query: { type: 'object', properties: query } }),
      ...(body && { body: body.schema }),
    },
    output: Object.values(route.responses)[0].content?.['application/json']?.schema,
  };
}

function routesOf(app: INestApplication) {
  const document = describeApi(app);
  return Object.entries(inlined(document.paths, document)).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, route]) => toOperation(path, method, route)),
  );
}

function payloadOf(app: INestApplication, gateway: Type, handler: string) {
  const parameters = Reflect.getMetadata(PARAM_ARGS_METADATA, gateway, handler);
  const extraModels = Object.values<{ data?: Type }>(parameters).flatMap(({ data }) => data ?? []);
  // A gateway is no module, so including only it leaves every route out.
  const options = { include: [gateway], extraModels };
  const document = SwaggerModule.createDocument(app, new DocumentBuilder().build(), options);
  return inlined(document.components!.schemas![extraModels[0].name] as Schema, document);
}

function eventsOf(app: INestApplication): Operation[] {
  const gateways = [...app.get(ModulesContainer).values()]
    .flatMap(({ providers }) => [...providers.values()].map(({ metatype }) => metatype as Type))
    .filter((provider) => provider && Reflect.getMetadata(GATEWAY_METADATA, provider));
  return gateways.flatMap((gateway) =>
    Object.getOwnPropertyNames(gateway.prototype).flatMap((handler) => {
      const name = Reflect.getMetadata(MESSAGE_METADATA, gateway.prototype[handler]);
      if (!name) return [];
      const input = { body: payloadOf(app, gateway, handler) };
      return { name, method: 'emit', path: name, takesPhoto: false, input };
    }),
  );
}

export const operationsOf = (app: INestApplication) => [...routesOf(app), ...eventsOf(app)];
