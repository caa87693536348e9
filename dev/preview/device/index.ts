import type { DeviceServices } from '../../../src/services/device';
import { DateTimePicker } from './DateTimePicker';
import { createDeviceSettings } from './deviceSettings';
import { createFileStore } from './fileStore';
import { HtmlView } from './HtmlView';
import { createLocalNotifier } from './localNotifier';
import { PdfView } from './PdfView';
import { createPermissionStore } from './permissions';
import { createDocumentPicker, createImagePicker } from './pickers';
import { shareSheet } from './shareSheet';
import './systemUi.css';
import { VideoView } from './VideoView';

interface BrowserDevice extends Pick<DeviceServices, 'storage' | 'networkMonitor'> {
  deviceId: string;
}

export function createBrowserDeviceServices(device: BrowserDevice): DeviceServices {
  const fileStore = createFileStore(device.deviceId);
  const permissions = createPermissionStore(device.deviceId);
  return {
    storage: device.storage,
    networkMonitor: device.networkMonitor,
    deviceSettings: createDeviceSettings(permissions),
    fileStore,
    imagePicker: createImagePicker(fileStore, permissions),
    documentPicker: createDocumentPicker(fileStore),
    shareSheet,
    localNotifier: createLocalNotifier(permissions),
    DateTimePicker,
    PdfView,
    HtmlView,
    VideoView,
  };
}
