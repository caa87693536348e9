import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import type { DeviceServices } from '../device';
import { AndroidDateTimePicker } from './AndroidDateTimePicker';
import { deviceSettings } from './deviceSettings';
import { documentPicker } from './documentPicker';
import { fileStore } from './fileStore';
import { HtmlView } from './HtmlView';
import { imagePicker } from './imagePicker';
import { IosDateTimePicker } from './IosDateTimePicker';
import { createLocalNotifier } from './localNotifier';
import { networkMonitor } from './networkMonitor';
import { PdfView } from './PdfView';
import { shareSheet } from './shareSheet';
import { VideoView } from './VideoView';

export function createNativeDeviceServices(): DeviceServices {
  const storage = createAsyncStorage('lamplight');
  return {
    storage,
    networkMonitor,
    deviceSettings,
    fileStore,
    imagePicker,
    documentPicker,
    shareSheet,
    localNotifier: createLocalNotifier(storage),
    DateTimePicker: Platform.OS === 'ios' ? IosDateTimePicker : AndroidDateTimePicker,
    PdfView,
    HtmlView,
    VideoView,
  };
}
