import {
  createParamDecorator,
  type ExecutionContext,
  Injectable,
  type PipeTransform,
} from '@nestjs/common';
import type { Request } from 'express';
import { Settings } from '../config/settings';

const RequestedAddress = createParamDecorator((_: unknown, context: ExecutionContext) => {
  const { protocol, host } = context.switchToHttp().getRequest<Request>();
  return `${protocol}://${host}`;
});

@Injectable()
class PreferSetting implements PipeTransform<string, string> {
  constructor(private readonly settings: Settings) {}

  transform(requested: string): string {
    return this.settings.publicUrl ?? requested;
  }
}

/** The server's address, for a link that other people will open. */
export const PublicAddress = (): ParameterDecorator => RequestedAddress(PreferSetting);
