import { fireEvent, render, screen } from '@testing-library/react-native';
import { renderWithProviders } from '../../../../test/support/renderScreen';
import { setOperatingSystem } from '../../../../test/support/setOperatingSystem';
import { DatePicker } from './DatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const { DateTimePickerAndroid } = jest.requireMock(
  '@react-native-community/datetimepicker',
);
const value = new Date(2027, 0, 10);
const pickedDate = new Date(2027, 1, 16);
const onConfirm = jest.fn();

function createPicker() {
  return (
    <DatePicker
      mode="date"
      title="Date of birth"
      value={value}
      onConfirm={onConfirm}
      onCancel={() => undefined}
    />
  );
}

beforeEach(() => jest.clearAllMocks());

it('confirms on iOS only when Done is pressed', async () => {
  setOperatingSystem('ios');
  await renderWithProviders(createPicker());

  fireEvent(
    screen.UNSAFE_getByProps({ display: 'spinner' }),
    'valueChange',
    {},
    pickedDate,
  );
  expect(onConfirm).not.toHaveBeenCalled();
  fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(onConfirm).toHaveBeenCalledWith(pickedDate);
});

it("confirms the date of Android's dialog", () => {
  setOperatingSystem('android');
  render(createPicker());

  DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, pickedDate);

  expect(onConfirm).toHaveBeenCalledWith(pickedDate);
});

it("opens Android's dialog once, however often the parent renders", () => {
  setOperatingSystem('android');
  render(createPicker());

  screen.rerender(createPicker());

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});
