import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Button, Platform } from 'react-native';
import TimePicker from '../../src/services/TimePicker';

function renderPicker(props) {
  render(
    <TimePicker
      time={{ hour: 2, minute: 30 }}
      onChange={jest.fn()}
      is24HourClock
      language="en"
      colorScheme="dark"
      label="Time"
      renderButton={openDialog => <Button title="02:30" onPress={openDialog} />}
      {...props}
    />,
  );
}

describe('on ios', () => {
  const getNativeProps = () => screen.getByLabelText('Time').props;

  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'ios');
  });

  test('renders the compact time picker in colorScheme', () => {
    renderPicker();

    expect(getNativeProps()).toMatchObject({
      mode: 'time',
      displayIOS: 'compact',
      themeVariant: 'dark',
    });
  });

  test.each([
    [{ hour: 0, minute: 0 }, '2020-01-01T00:00:00Z'],
    [{ hour: 2, minute: 30 }, '2020-01-01T02:30:00Z'],
    [{ hour: 23, minute: 59 }, '2020-01-01T23:59:00Z'],
  ])('passes %j as %s in UTC', (time, expectedInstant) => {
    renderPicker({ time });

    expect(getNativeProps()).toMatchObject({
      date: Date.parse(expectedInstant),
      timeZoneName: 'UTC',
    });
  });

  test.each([
    ['en', true, 'en@hours=h23'],
    ['zh-Hans', false, 'zh-Hans@hours=h12'],
  ])(
    'maps language %s and is24HourClock %s to the locale %s',
    (language, is24HourClock, expectedLocale) => {
      renderPicker({ language, is24HourClock });

      expect(getNativeProps().locale).toBe(expectedLocale);
    },
  );

  test('reports the picked wall-clock time', () => {
    const onChange = jest.fn();
    renderPicker({ onChange });

    fireEvent(screen.getByLabelText('Time'), 'change', {
      nativeEvent: { timestamp: Date.parse('2020-01-01T21:05:00Z') },
    });

    expect(onChange.mock.calls).toEqual([[{ hour: 21, minute: 5 }]]);
  });
});

describe('on android', () => {
  /** Presses the button and returns the options that the dialog receives. */
  function openDialog() {
    fireEvent.press(screen.getByRole('button', { name: '02:30' }));
    return DateTimePickerAndroid.open.mock.lastCall[0];
  }

  beforeEach(() => {
    jest.clearAllMocks();
    jest.replaceProperty(Platform, 'OS', 'android');
    jest.spyOn(DateTimePickerAndroid, 'open').mockReturnValue();
    jest.spyOn(DateTimePickerAndroid, 'dismiss').mockResolvedValue(true);
  });

  test('opens no dialog before the button is pressed', () => {
    renderPicker();

    expect(DateTimePickerAndroid.open).not.toHaveBeenCalled();
  });

  test('opens the time dialog at time in UTC', () => {
    renderPicker();

    expect(openDialog()).toMatchObject({
      mode: 'time',
      value: new Date('2020-01-01T02:30:00Z'),
      timeZoneName: 'UTC',
      is24Hour: true,
    });
  });

  test('reports the picked wall-clock time', () => {
    const onChange = jest.fn();
    renderPicker({ onChange });

    openDialog().onValueChange({}, new Date('2020-01-01T21:05:00Z'));

    expect(onChange.mock.calls).toEqual([[{ hour: 21, minute: 5 }]]);
  });

  test('dismisses the dialog on unmount', () => {
    renderPicker();
    openDialog();

    screen.unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('time');
  });
});
