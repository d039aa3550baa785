import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { useEffect } from 'react';
import { Platform } from 'react-native';

// The native pickers edit an instant. UTC has no DST, so every time exists.
const TIME_ZONE_NAME = 'UTC';

// Not 1970: the iOS view treats timestamp 0 as unset and shows the current time.
const REFERENCE_YEAR = 2020;

function convertTimeToDate({ hour, minute }) {
  return new Date(Date.UTC(REFERENCE_YEAR, 0, 1, hour, minute));
}

function convertDateToTime(date) {
  return { hour: date.getUTCHours(), minute: date.getUTCMinutes() };
}

function getPickerProps(time, onChange) {
  return {
    mode: 'time',
    timeZoneName: TIME_ZONE_NAME,
    value: convertTimeToDate(time),
    onValueChange: (_event, date) => onChange(convertDateToTime(date)),
  };
}

function dismissDialog() {
  // `dismiss` rejects when the activity, and so the dialog, is already gone.
  DateTimePickerAndroid.dismiss('time').catch(() => {});
}

const AndroidTimePicker = ({ time, onChange, is24HourClock, renderButton }) => {
  // The dialog belongs to the activity and would outlive this component.
  useEffect(() => dismissDialog, []);

  const openDialog = () =>
    DateTimePickerAndroid.open({
      ...getPickerProps(time, onChange),
      is24Hour: is24HourClock,
    });

  return renderButton(openDialog);
};

const IosTimePicker = ({
  time,
  onChange,
  is24HourClock,
  language,
  colorScheme,
  label,
}) => {
  // iOS has no 24-hour prop; it reads the ICU keyword in the locale identifier.
  const hourCycle = is24HourClock ? 'h23' : 'h12';

  return (
    <DateTimePicker
      {...getPickerProps(time, onChange)}
      display="compact"
      locale={`${language}@hours=${hourCycle}`}
      themeVariant={colorScheme}
      accessibilityLabel={label}
    />
  );
};

/**
 * Edits `time`, a wall-clock `{ hour, minute }`. Android renders
 * `renderButton(openDialog)`; iOS renders the system's compact picker.
 */
const TimePicker = props =>
  Platform.OS === 'android' ? (
    <AndroidTimePicker {...props} />
  ) : (
    <IosTimePicker {...props} />
  );

export default TimePicker;
