import { Body, Controller, Get, Query } from '@nestjs/common';
import { Me } from '../access/access.decorators';
import type { SignedInUser } from '../access/caller';
import { Creates, IdParam, Returns } from '../http/routes';
import { Command } from '../idempotency/command';
import { type Page, PageQuery, ReturnsPage } from '../paging/paging';
import { NewRating, RatedDeal } from './ratings.requests';
import { GivenRating, RatingView, Review, toRatingView } from './ratings.responses';
import { RatingsService } from './ratings.service';
import { Reviews } from './reviews';

@Controller()
export class RatingsController {
  constructor(
    private readonly ratings: RatingsService,
    private readonly reviews: Reviews,
  ) {}

  @Command('ratings')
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
