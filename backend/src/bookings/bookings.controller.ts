import { Body, Controller, Get, Query } from '@nestjs/common';
import { EvenIfSuspended, Me } from '../access/access.decorators';
import type { SignedInUser } from '../access/caller';
import { Creates, IdParam, Returns } from '../http/routes';
import { Command } from '../idempotency/command';
import { type Page, PageQuery, ReturnsPage } from '../paging/paging';
import {
  BookingCancellation,
  BookingDecline,
  MyBookingsQuery,
  NewBooking,
} from './bookings.requests';
import { BookingView, Ticket, toBookingView } from './bookings.responses';
import { BookingsService } from './bookings.service';
import { Tickets } from './tickets';

@Controller()
export class BookingsController {
  constructor(
    private readonly bookings: BookingsService,
    private readonly tickets: Tickets,
  ) {}

  @Command('bookings')
  @Creates(BookingView)
  async bookSeats(@Me() me: SignedInUser, @Body() request: NewBooking): Promise<BookingView> {
    return toBookingView(await this.bookings.book(me.id, request));
  }

  @Get('bookings/:id')
  @Returns(Ticket)
  getBooking(@Me() me: SignedInUser, @IdParam() id: string): Promise<Ticket> {
    return this.tickets.get(me.id, id);
  }

  @Command('bookings/:id/accept')
  @Returns(BookingView)
  async acceptBooking(@Me() me: SignedInUser, @IdParam() id: string): Promise<BookingView> {
    return toBookingView(await this.bookings.accept(me.id, id));
  }

  @Command('bookings/:id/decline')
  @Returns(BookingView)
  async declineBooking(
    @Me() me: SignedInUser,
    @IdParam() id: string,
    @Body() request: BookingDecline,
  ): Promise<BookingView> {
    return toBookingView(await this.bookings.decline(me.id, id, request));
  }

  @Command('bookings/:id/cancel')
  @EvenIfSuspended()
  @Returns(BookingView)
  async cancelBooking(
    @Me() me: SignedInUser,
    @IdParam() id: string,
    @Body() request: BookingCancellation,
  ): Promise<BookingView> {
    return toBookingView(await this.bookings.cancel(me.id, id, request));
  }

  @Get('me/bookings')
  @ReturnsPage(Ticket)
  listMyBookings(@Me() me: SignedInUser, @Query() query: MyBookingsQuery): Promise<Page<Ticket>> {
    return this.tickets.ofRider(me.id, query);
  }

  @Get('me/booking-requests')
  @ReturnsPage(Ticket)
  listBookingRequests(@Me() me: SignedInUser, @Query() query: PageQuery): Promise<Page<Ticket>> {
    return this.tickets.awaiting(me.id, query);
  }

  @Get('trips/:id/bookings')
  @ReturnsPage(Ticket)
  listTripBookings(
    @Me() me: SignedInUser,
    @IdParam() id: string,
    @Query() query: PageQuery,
  ): Promise<Page<Ticket>> {
    return this.tickets.onTrip(me.id, id, query);
  }
}
