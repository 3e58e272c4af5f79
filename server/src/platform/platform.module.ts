import { type DynamicModule, Module, type OnApplicationShutdown } from '@nestjs/common';
import { PaymentGateway } from '../billing/payment-gateway';
import { connect, Database } from '../database/database';
import { Vault } from '../encryption/vault';
import { Jobs } from '../jobs/jobs';
import { PushGateway } from '../notifications/push/push-gateway';
import { Clock } from './clock';
import { Log } from './log';
import { Mailer } from './mailer';
import type { Services } from './services';
import { Settings } from './settings';

/** What every area may inject without importing anything. */
@Module({})
export class PlatformModule implements OnApplicationShutdown {
  static with(settings: Settings, services: Services, log: Log): DynamicModule {
    const providers = [
      { provide: Settings, useValue: settings },
      { provide: Log, useValue: log },
      { provide: Clock, useValue: services.clock },
      { provide: PaymentGateway, useValue: services.paymentGateway },
      { provide: PushGateway, useValue: services.push },
      { provide: Database, useValue: connect(settings, log) },
      { provide: Vault, useValue: new Vault(settings.encryptionKeys) },
      Jobs,
      Mailer,
    ];
    return { module: PlatformModule, global: true, providers, exports: providers };
  }

  constructor(
    private readonly db: Database,
    private readonly jobs: Jobs,
    private readonly mailer: Mailer,
  ) {}

  async onApplicationShutdown(): Promise<void> {
    await this.jobs.stop();
    this.mailer.close();
    await this.db.$client.end();
  }
}
