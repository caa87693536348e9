import { getOrigin, type StackAddress } from '../addresses';

export type FakeName = 'sms' | 'media' | 'push' | 'liveRoom' | 'payments';

export function getFakeUrl(address: StackAddress, name: FakeName): string {
  return `${getOrigin(address, 'devServer')}/${name}`;
}
