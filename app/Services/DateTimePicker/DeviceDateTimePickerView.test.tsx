import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform, View } from 'react-native';
import type { DateTimePickerViewProps } from './dateTimePicker';
import { DeviceDateTimePickerView } from './DeviceDateTimePickerView';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const SELECTED_VALUE = new Date(2027, 0, 15);

function createProps(overrides: Partial<DateTimePickerViewProps> = {}): DateTimePickerViewProps {
  return {
    mode: 'date',
    value: new Date(2027, 0, 9),
    accentColor: '#405DF0',
    isDark: true,
    renderContainer: (picker) => <View testID="container">{picker}</View>,
    onChange: jest.fn(),
    onConfirm: jest.fn(),
    onDismiss: jest.fn(),
    onError: jest.fn(),
    ...overrides,
  };
}

beforeEach(() => jest.clearAllMocks());

describe('on iOS', () => {
  const getPicker = () => screen.getByTestId('container').findByType('DateTimePicker');
  beforeEach(() => void jest.replaceProperty(Platform, 'OS', 'ios'));

  it.each([
    ['date', 'inline'],
    ['time', 'spinner'],
  ] as const)('shows the %s picker in the container with the %s display', (mode, display) => {
    render(<DeviceDateTimePickerView {...createProps({ mode })} />);

    expect(getPicker().props).toMatchObject({ mode, display, themeVariant: 'dark' });
  });

  it('reports a selection without confirming it', () => {
    const props = createProps();
    render(<DeviceDateTimePickerView {...props} />);

    fireEvent(getPicker(), 'valueChange', {}, SELECTED_VALUE);

    expect(props.onChange).toHaveBeenCalledWith(SELECTED_VALUE);
    expect(props.onConfirm).not.toHaveBeenCalled();
  });
});

describe('on Android', () => {
  const getDialog = () => jest.mocked(DateTimePickerAndroid.open).mock.calls[0][0];
  beforeEach(() => void jest.replaceProperty(Platform, 'OS', 'android'));

  it('renders no container behind the dialog', () => {
    render(<DeviceDateTimePickerView {...createProps()} />);

    expect(screen.toJSON()).toBeNull();
  });

  it('does not reopen the dialog on a render with new callbacks', () => {
    render(<DeviceDateTimePickerView {...createProps()} />);

    screen.rerender(<DeviceDateTimePickerView {...createProps()} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  it('confirms through the latest callback', () => {
    const latestProps = createProps();
    render(<DeviceDateTimePickerView {...createProps()} />);
    screen.rerender(<DeviceDateTimePickerView {...latestProps} />);

    getDialog().onValueChange({}, SELECTED_VALUE);

    expect(latestProps.onConfirm).toHaveBeenCalledWith(SELECTED_VALUE);
  });

  it.each(['onDismiss', 'onError'] as const)('forwards %s from the dialog', (callbackName) => {
    const props = createProps();
    render(<DeviceDateTimePickerView {...props} />);

    getDialog()[callbackName]();

    expect(props[callbackName]).toHaveBeenCalledTimes(1);
  });

  it('closes the dialog on unmount', () => {
    render(<DeviceDateTimePickerView {...createProps({ mode: 'time' })} />);

    screen.unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('time');
  });
});
