import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { AndroidDateTimePicker } from './AndroidDateTimePicker';
import { IosDateTimePicker } from './IosDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'SystemPicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const props = {
  mode: 'date',
  value: 1000,
  colorScheme: 'light',
  locale: 'en-IN',
  confirmLabel: 'Done',
  cancelLabel: 'Cancel',
  onConfirm: jest.fn(),
  onCancel: jest.fn(),
};

beforeEach(() => jest.clearAllMocks());

describe('AndroidDateTimePicker', () => {
  const getDialogOptions = () => DateTimePickerAndroid.open.mock.lastCall[0];

  beforeEach(() => render(<AndroidDateTimePicker {...props} />));

  it('opens in India Standard Time', () => {
    expect(getDialogOptions().timeZoneName).toBe('Asia/Kolkata');
  });

  it('passes the selected time to the latest onConfirm', () => {
    const onConfirm = jest.fn();
    screen.rerender(<AndroidDateTimePicker {...props} onConfirm={onConfirm} />);
    getDialogOptions().onValueChange({}, new Date(2000));
    expect(onConfirm).toHaveBeenCalledWith(2000);
  });

  it('calls onCancel when the dialog is dismissed', () => {
    getDialogOptions().onDismiss();
    expect(props.onCancel).toHaveBeenCalled();
  });

  it('does not reopen the dialog on a re-render', () => {
    screen.rerender(<AndroidDateTimePicker {...props} onCancel={jest.fn()} />);
    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  it('closes the dialog on unmount', () => {
    screen.unmount();
    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  });
});

describe('IosDateTimePicker', () => {
  function renderPicker(overrides = {}) {
    render(
      <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
        <IosDateTimePicker {...props} {...overrides} />
      </SafeAreaInsetsContext>,
    );
    return screen.UNSAFE_getByType('SystemPicker');
  }

  it('opens in India Standard Time', () => {
    expect(renderPicker().props.timeZoneName).toBe('Asia/Kolkata');
  });

  it('confirms the selected time', () => {
    fireEvent(renderPicker(), 'valueChange', {}, new Date(2000));
    fireEvent.press(screen.getByText('Done'));
    expect(props.onConfirm.mock.calls).toEqual([[2000]]);
  });

  it('discards the selected time on cancel', () => {
    fireEvent(renderPicker(), 'valueChange', {}, new Date(2000));
    fireEvent.press(screen.getByText('Cancel'));
    expect(props.onCancel).toHaveBeenCalled();
    expect(props.onConfirm).not.toHaveBeenCalled();
  });

  it('confirms minimumValue when value is earlier', () => {
    renderPicker({ minimumValue: 5000 });
    fireEvent.press(screen.getByText('Done'));
    expect(props.onConfirm).toHaveBeenCalledWith(5000);
  });
});
