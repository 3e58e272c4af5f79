import { Body, Controller, Get, HttpCode, Patch, Post } from '@nestjs/common';
import { type SubscriptionAction, subscriptionActionSchema } from '@rowan/core/billing/actions';
import {
  type PaidOrder,
  paidOrderSchema,
  type Quote,
  type TestPackage,
  testPackageSchema,
} from '@rowan/core/billing/order';
import type { Payment } from '@rowan/core/billing/payment';
import type { PlacedOrder, Subscription } from '@rowan/core/billing/subscription';
import type { Marker } from '@rowan/core/markers/marker';
import { Allow, type Caller, Who } from '../access/allow';
import { ProfileService } from '../profile/profile.service';
import { Ledger } from './ledger.service';
import { markersFor } from './markers';
import { OrdersService } from './orders.service';
import { SubscriptionService } from './subscription.service';

@Controller()
export class BillingController {
  constructor(
    private readonly profiles: ProfileService,
    private readonly orders: OrdersService,
    private readonly subscriptions: SubscriptionService,
    private readonly ledger: Ledger,
  ) {}

  @Get('markers')
  @Allow('customer')
  markers(@Who() customer: Caller): Promise<Marker[]> {
    return this.profiles.find(customer.id).then(markersFor);
  }

  @Post('orders/quote')
  @HttpCode(200)
  @Allow('customer')
  quote(
    @Who() customer: Caller,
    @Body({ schema: testPackageSchema }) testPackage: TestPackage,
  ): Promise<Quote> {
    return this.orders.quote(customer.id, testPackage);
  }

  @Post('orders')
  @Allow('customer')
  order(
    @Who() customer: Caller,
    @Body({ schema: paidOrderSchema }) order: PaidOrder,
  ): Promise<PlacedOrder> {
    return this.orders.place(customer.id, order);
  }

  @Get('subscription')
  @Allow('customer')
  subscription(@Who() customer: Caller): Promise<Subscription> {
    return this.subscriptions.get(customer.id);
  }

  @Patch('subscription')
  @Allow('customer')
  act(
    @Who() customer: Caller,
    @Body({ schema: subscriptionActionSchema }) request: SubscriptionAction,
  ): Promise<Subscription> {
    return this.subscriptions.act(customer.id, request);
  }

  @Get('payments')
  @Allow('customer')
  payments(@Who() customer: Caller): Promise<Payment[]> {
    return this.ledger.history(customer.id);
  }
}
