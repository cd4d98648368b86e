import { attempt, Refusal } from '@intercity/domain/refusal';
import { applyDecorators, HttpCode, HttpStatus, Param, type Type } from '@nestjs/common';
import { ApiResponse } from '@nestjs/swagger';
import { readId } from './request-fields';

const answers = (status: HttpStatus, type?: Type): MethodDecorator =>
  applyDecorators(HttpCode(status), ApiResponse({ status, type }));

export const Returns = (type: Type): MethodDecorator => answers(HttpStatus.OK, type);
export const Creates = (type: Type): MethodDecorator => answers(HttpStatus.CREATED, type);
export const ReturnsNothing = (): MethodDecorator => answers(HttpStatus.NO_CONTENT);

/** A record's id in the path. One that cannot exist is not found. */
export const IdParam = (name = 'id'): ParameterDecorator =>
  Param(name, {
    transform(given: unknown): string {
      const id = attempt(() => readId(given));
      if (id instanceof Refusal) throw new Refusal('NOT_FOUND');
      return id;
    },
  });
