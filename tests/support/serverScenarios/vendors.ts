import type { Dependencies } from '../../../functions/src/dependencies';
import { createFakeLiveRoomProvider } from '../../../dev/fakes/liveRoom/functions';
import { createFakePaymentProvider } from '../../../dev/fakes/payments/functions';

const ignoreCall = async (): Promise<void> => undefined;

/** The SMS codes that were sent, by phone number. */
export const sentCodes = new Map<string, string>();

/** Vendors that succeed without a request, so that only the server's own work is exercised. */
export const scenarioVendors = {
  smsSender: { sendCode: async (phone, code) => void sentCodes.set(phone, code) },
  pushSender: { sendMessages: async () => ({ invalidTokens: [] }) },
  liveRoomProvider: {
    ...createFakeLiveRoomProvider({ baseUrl: '' }),
    openRoom: ignoreCall,
    closeRoom: ignoreCall,
  },
  paymentProvider: createFakePaymentProvider(),
  mediaRemover: { removeDirectory: ignoreCall, copyFile: async () => null },
} satisfies Partial<Dependencies>;
