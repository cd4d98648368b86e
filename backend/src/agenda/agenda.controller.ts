import { Controller, Get } from '@nestjs/common';
import { Me } from '../access/access.decorators';
import type { SignedInUser } from '../access/caller';
import { Returns } from '../http/routes';
import { Agenda } from './agenda.responses';
import { AgendaService } from './agenda.service';

@Controller()
export class AgendaController {
  constructor(private readonly agenda: AgendaService) {}

  @Get('me/agenda')
  @Returns(Agenda)
  getAgenda(@Me() me: SignedInUser): Promise<Agenda> {
    return this.agenda.of(me.id);
  }
}
