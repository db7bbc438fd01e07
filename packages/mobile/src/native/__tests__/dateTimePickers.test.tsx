import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import '../../i18n/i18n';
import AndroidDateTimePicker from '../AndroidDateTimePicker';
import IosDateTimePicker from '../IosDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const PICKED_DATE = new Date('2027-03-05T09:00:00Z');
const PICKED_TIME = new Date('2027-03-05T17:30:00Z');
const props = {
  mode: 'datetime' as const,
  title: 'Arrivée',
  value: new Date('2027-03-01T09:00:00Z'),
  onConfirm: jest.fn(),
  onCancel: jest.fn(),
};

beforeEach(() => jest.clearAllMocks());

describe('on Android', () => {
  const getDialog = () =>
    (DateTimePickerAndroid.open as jest.Mock).mock.lastCall[0];

  test('date mode confirms after one dialog', () => {
    render(<AndroidDateTimePicker {...props} mode="date" />);
    getDialog().onValueChange({}, PICKED_DATE);
    expect(props.onConfirm).toHaveBeenCalledWith(PICKED_DATE);
  });

  test('the time dialog opens on the picked date, in Paris time', () => {
    render(<AndroidDateTimePicker {...props} />);
    getDialog().onValueChange({}, PICKED_DATE);
    expect(getDialog()).toMatchObject({
      mode: 'time',
      value: PICKED_DATE,
      timeZoneName: 'Europe/Paris',
    });
  });

  test.each([
    [{}, PICKED_TIME],
    [{ maximumDate: PICKED_DATE }, PICKED_DATE],
    [
      { minimumDate: new Date('2027-03-05T18:00:00Z') },
      new Date('2027-03-05T18:00:00Z'),
    ],
  ])('with limits %j it confirms %j', (limits, expected) => {
    render(<AndroidDateTimePicker {...props} {...limits} />);
    getDialog().onValueChange({}, PICKED_DATE);
    getDialog().onValueChange({}, PICKED_TIME);
    expect(props.onConfirm.mock.calls).toEqual([[expected]]);
  });

  test.each(['onDismiss', 'onError'])('%s cancels', handlerName => {
    render(<AndroidDateTimePicker {...props} />);
    getDialog()[handlerName]();
    expect(props.onCancel).toHaveBeenCalled();
  });

  test('a new render does not reopen the dialog', () => {
    render(<AndroidDateTimePicker {...props} />);
    screen.rerender(<AndroidDateTimePicker {...props} onCancel={jest.fn()} />);
    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  test('unmounting closes the dialog', () => {
    render(<AndroidDateTimePicker {...props} />).unmount();
    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  });
});

describe('on iOS', () => {
  beforeEach(() => {
    render(<IosDateTimePicker {...props} />);
    fireEvent(
      screen.UNSAFE_getByType(DateTimePicker),
      'valueChange',
      {},
      PICKED_TIME
    );
  });

  test('the wheels show Paris time', () => {
    expect(screen.UNSAFE_getByType(DateTimePicker)).toHaveProp(
      'timeZoneName',
      'Europe/Paris'
    );
  });

  test('the confirm button returns the selected time', () => {
    fireEvent.press(screen.getByText('Valider'));
    expect(props.onConfirm.mock.calls).toEqual([[PICKED_TIME]]);
  });

  test('the cancel button discards the selected time', () => {
    fireEvent.press(screen.getByText('Annuler'));
    expect(props.onCancel).toHaveBeenCalled();
    expect(props.onConfirm).not.toHaveBeenCalled();
  });
});
