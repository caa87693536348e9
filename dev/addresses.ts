import { FUNCTIONS_REGION } from '@lamplight/domain';

/** The `demo-` prefix keeps the Firebase CLI from contacting a real project. */
export const PROJECT_ID = 'demo-lamplight';
export const LOOPBACK_HOST = '127.0.0.1';

const BASE_PORTS = {
  metro: 8081,
  preview: 8082,
  devServer: 8083,
  auth: 8084,
  firestore: 8085,
  functions: 8086,
  firestoreWebsocket: 8087,
  hub: 8088,
  logging: 8089,
  eventarc: 8090,
  tasks: 8091,
  inspector: 8092,
};

export type PortName = keyof typeof BASE_PORTS;

/** Where one stack (the emulators, the dev server, Metro and the preview) listens. */
export interface StackAddress {
  host: string;
  portOffset: number;
}

export function getPort({ portOffset }: StackAddress, name: PortName): number {
  return BASE_PORTS[name] + portOffset;
}

export function getOrigin(address: StackAddress, name: PortName): string {
  return `http://${address.host}:${getPort(address, name)}`;
}

export function getFunctionUrl(address: StackAddress, functionName: string): string {
  return `${getOrigin(address, 'functions')}/${PROJECT_ID}/${FUNCTIONS_REGION}/${functionName}`;
}
