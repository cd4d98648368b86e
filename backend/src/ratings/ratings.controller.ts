import { cairoDate } from '@intercity/domain/cairo-time';
import { Body, Controller, Get, Post, Query } from '@nestjs/common';
import { Me } from '../access/access.decorators';
import type { SignedInUser } from '../access/caller';
import { Creates, IdParam, Returns } from '../http/routes';
import { type Page, PageQuery, ReturnsPage } from '../paging/paging';
import { UsersService } from '../users/users.service';
import { NewRating, RatedDeal } from './ratings.requests';
import { GivenRating, PersonView, RatingView, Review, toRatingView } from './ratings.responses';
import { RatingsService } from './ratings.service';
import { Reviews } from './reviews';

@Controller()
export class RatingsController {
  constructor(
    private readonly ratings: RatingsService,
    private readonly reviews: Reviews,
    private readonly users: UsersService,
  ) {}

  @Post('ratings')
  @Creates(RatingView)
  async createRating(@Me() me: SignedInUser, @Body() rating: NewRating): Promise<RatingView> {
    return toRatingView(await this.ratings.rate(me.id, rating));
  }

  @Get('ratings/given')
  @Returns(GivenRating)
  async getGivenRating(@Me() me: SignedInUser, @Query() deal: RatedDeal): Promise<GivenRating> {
    const rating = await this.ratings.givenBy(me.id, deal);
    return { rating: rating ? toRatingView(rating) : null };
  }

  @Get('users/:id')
  @Returns(PersonView)
  async getPerson(@IdParam() id: string): Promise<PersonView> {
    const { createdAt } = await this.users.get(id);
    return { ...(await this.users.publicProfileOf(id)), joinedOn: cairoDate(createdAt) };
  }

  @Get('users/:id/reviews')
  @ReturnsPage(Review)
  listPersonReviews(@IdParam() id: string, @Query() query: PageQuery): Promise<Page<Review>> {
    return this.reviews.list('toUserId', id, query);
  }

  @Get('cars/:id/reviews')
  @ReturnsPage(Review)
  listCarReviews(@IdParam() id: string, @Query() query: PageQuery): Promise<Page<Review>> {
    return this.reviews.list('carId', id, query);
  }
}
