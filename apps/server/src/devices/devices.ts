import type { Device } from '@skipper/api';
import { runTransaction, type Caller, type ServerContext } from '../context';
import { ApiError } from '../errors';

/** A device token belongs to the phone that registered it last, as it does after a reinstallation. */
export async function registerDevice(context: ServerContext, caller: Caller, device: Device): Promise<void> {
  if (!context.pushSender.supportsPlatform(device.platform)) {
    throw new ApiError('unavailable', `push is not configured for platform=${device.platform}`);
  }
  await runTransaction(context, async (transactionContext) => {
    const { database } = transactionContext;
    await database.raw('SELECT pg_advisory_xact_lock(hashtext(?))', [device.deviceToken]);
    await deleteDeviceToken(transactionContext, device.deviceToken);
    await database('devices')
      .insert({
        phone_id: caller.phoneId,
        device_token: device.deviceToken,
        platform: device.platform,
        length_unit: device.lengthUnit,
        allows_critical_alerts: device.allowsCriticalAlerts,
      })
      .onConflict('phone_id')
      .merge();
  });
}

export async function deleteDeviceToken({ database }: ServerContext, deviceToken: string): Promise<void> {
  await database('devices').where({ device_token: deviceToken }).delete();
}
