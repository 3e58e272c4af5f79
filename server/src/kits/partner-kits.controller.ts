import { Body, Controller, Get, HttpCode, Post, Query } from '@nestjs/common';
import {
  type LabEvent,
  labEventSchema,
  type ShipmentQuery,
  shipmentQuerySchema,
  type ShipperEvent,
  shipperEventSchema,
} from '@rowan/core/kits/inputs';
import { Allow, type Caller, Who } from '../access/allow';
import { type EventReceipt, KitEventsService } from './kit-events.service';
import { type Shipment, ShipmentsService } from './shipments.service';

@Controller()
export class PartnerKitsController {
  constructor(
    private readonly events: KitEventsService,
    private readonly shipments: ShipmentsService,
  ) {}

  @Get('shipper/kits')
  @Allow('shipper')
  toSend(@Query({ schema: shipmentQuerySchema }) query: ShipmentQuery): Promise<Shipment[]> {
    return this.shipments.toSend(query);
  }

  @Post('shipper/events')
  @HttpCode(200)
  @Allow('shipper')
  recordShipperEvent(
    @Body({ schema: shipperEventSchema }) event: ShipperEvent,
  ): Promise<EventReceipt> {
    return this.events.fromShipper(event);
  }

  @Post('lab/events')
  @HttpCode(200)
  @Allow('lab')
  recordLabEvent(
    @Who() lab: Caller,
    @Body({ schema: labEventSchema }) event: LabEvent,
  ): Promise<EventReceipt> {
    return this.events.fromLab(lab.id, event);
  }
}
