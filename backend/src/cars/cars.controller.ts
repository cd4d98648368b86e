import { Body, Controller, Delete, Get, Patch, Query } from '@nestjs/common';
import { EvenIfSuspended, Me } from '../access/access.decorators';
import type { SignedInUser } from '../access/caller';
import { Creates, IdParam, Returns, ReturnsNothing } from '../http/routes';
import { Command } from '../idempotency/command';
import { type Page, PageQuery, ReturnsPage } from '../paging/paging';
import { CarListings } from './car-listings';
import { CarQueries } from './car-queries';
import { CarSearch } from './car-search';
import { CarChanges, CarDays, CarQuery, NewCar } from './cars.requests';
import { CarDetails, CarMatch, OwnCar } from './cars.responses';

@Controller()
export class CarsController {
  constructor(
    private readonly listings: CarListings,
    private readonly queries: CarQueries,
    private readonly search: CarSearch,
  ) {}

  @Get('cars')
  @ReturnsPage(CarMatch)
  searchCars(@Query() query: CarQuery): Promise<Page<CarMatch>> {
    return this.search.find(query);
  }

  @Get('cars/:id')
  @Returns(CarDetails)
  getCar(@Me() me: SignedInUser, @IdParam() id: string): Promise<CarDetails> {
    return this.queries.detailsFor(me.id, id);
  }

  @Get('cars/:id/similar')
  @ReturnsPage(CarMatch)
  listSimilarCars(
    @Me() me: SignedInUser,
    @IdParam() id: string,
    @Query() days: CarDays,
  ): Promise<Page<CarMatch>> {
    return this.search.similarTo(id, days, me.id);
  }

  @Get('me/cars')
  @ReturnsPage(OwnCar)
  listMyCars(@Me() me: SignedInUser, @Query() query: PageQuery): Promise<Page<OwnCar>> {
    return this.queries.ownedBy(me.id, query);
  }

  @Command('cars')
  @Creates(CarDetails)
  async createCar(@Me() me: SignedInUser, @Body() car: NewCar): Promise<CarDetails> {
    const { id } = await this.listings.create(me.id, car);
    return this.getCar(me, id);
  }

  @Patch('cars/:id')
  @Returns(CarDetails)
  async updateCar(
    @Me() me: SignedInUser,
    @IdParam() id: string,
    @Body() changes: CarChanges,
  ): Promise<CarDetails> {
    await this.listings.update(me.id, id, changes);
    return this.getCar(me, id);
  }

  @Delete('cars/:id')
  @EvenIfSuspended()
  @ReturnsNothing()
  removeCar(@Me() me: SignedInUser, @IdParam() id: string): Promise<void> {
    return this.listings.remove(me.id, id);
  }

  @Command('cars/:id/block')
  @Returns(CarDetails)
  async blockCarDays(
    @Me() me: SignedInUser,
    @IdParam() id: string,
    @Body() days: CarDays,
  ): Promise<CarDetails> {
    await this.listings.changeDays(me.id, id, 'block', days);
    return this.getCar(me, id);
  }

  @Command('cars/:id/unblock')
  @Returns(CarDetails)
  async unblockCarDays(
    @Me() me: SignedInUser,
    @IdParam() id: string,
    @Body() days: CarDays,
  ): Promise<CarDetails> {
    await this.listings.changeDays(me.id, id, 'unblock', days);
    return this.getCar(me, id);
  }
}
