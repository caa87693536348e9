import type { DeviceSettings } from '../../../src/services/device';
import type { PermissionName, PermissionStore } from './permissions';

const PERMISSION_LABELS: [PermissionName, string][] = [
  ['camera', 'Camera'],
  ['photos', 'Photos'],
  ['notifications', 'Notifications'],
];

export function createDeviceSettings(permissions: PermissionStore): DeviceSettings {
  return {
    getPreferredLanguages: () => navigator.languages.map(tag => new Intl.Locale(tag).language),
    openAppSettings: async () => showSystemSettings(permissions),
    setScreenAwake: isAwake => document.body.toggleAttribute('data-screen-awake', isAwake),
  };
}

function showSystemSettings(permissions: PermissionStore): void {
  const labels = PERMISSION_LABELS.map(([name, text]) => {
    const checkbox = document.createElement('input');
    checkbox.type = 'checkbox';
    checkbox.checked = permissions.getStatus(name) !== 'denied';
    checkbox.onchange = () => permissions.setStatus(name, checkbox.checked ? 'granted' : 'denied');

    const label = document.createElement('label');
    label.append(checkbox, text);
    return label;
  });

  const dialog = document.createElement('dialog');
  dialog.className = 'system-dialog';
  dialog.ariaLabel = 'System settings';
  dialog.innerHTML =
    '<form method="dialog"><strong>System settings</strong><button>Done</button></form>';
  dialog.querySelector('strong')?.after(...labels);
  dialog.onclose = () => dialog.remove();
  document.body.appendChild(dialog).showModal();
}
