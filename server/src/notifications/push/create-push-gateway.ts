import type { Clock } from '../../platform/clock';
import { ApnsGateway, type ApnsKeys } from './apns-gateway';
import { FcmGateway, type FcmKeys } from './fcm-gateway';
import type { PushGateway } from './push-gateway';

export interface PushKeys {
  apns?: ApnsKeys;
  fcm?: FcmKeys;
}

/** A platform with no keys gets no pushes. A private key that cannot be read throws at once. */
export function createPushGateway({ apns, fcm }: PushKeys, clock: Clock): PushGateway {
  const gateways = {
    ios: apns && new ApnsGateway(apns, clock),
    android: fcm && new FcmGateway(fcm, clock),
  };
  return { send: async (device, push) => gateways[device.platform]?.send(device, push) ?? 'done' };
}
