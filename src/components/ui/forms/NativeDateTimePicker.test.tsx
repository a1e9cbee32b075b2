import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { createSession } from '@/stores/session/session';
import { SessionContext } from '@/stores/session/SessionContext';
import { createFakeAdapters } from '../../../../dev/createFakeAdapters';
import { FakeClock } from '../../../../dev/FakeClock';
import { NativeDateTimePicker } from './NativeDateTimePicker';

/** Returns the options that the system's picker receives: inline on iOS, after a press on Android. */
function openSystemPicker(props) {
  render(
    <SessionContext value={createSession(createFakeAdapters(new FakeClock(0)))}>
      <NativeDateTimePicker accessibilityLabel="When" {...props} />
    </SessionContext>,
  );
  if (Platform.OS === 'ios') return screen.getByLabelText('When').props;
  fireEvent.press(screen.getByRole('button'));
  return jest.mocked(DateTimePickerAndroid.open).mock.lastCall[0];
}

const DATE_PROPS = {
  mode: 'date',
  value: '2026-03-10',
  minimumDate: '2026-03-01',
  maximumDate: '2026-03-20',
};

test('passes the limits of a date as local midnights', () => {
  expect(openSystemPicker(DATE_PROPS)).toMatchObject({
    value: new Date(2026, 2, 10),
    minimumDate: new Date(2026, 2, 1),
    maximumDate: new Date(2026, 2, 20),
  });
});

test('reports a picked date as its local date', () => {
  const onChange = jest.fn();
  openSystemPicker({ ...DATE_PROPS, onChange }).onValueChange({}, new Date(2026, 2, 12, 23, 30));
  expect(onChange).toHaveBeenCalledWith('2026-03-12');
});

test('reports a picked time as the minute of the day', () => {
  const onChange = jest.fn();
  openSystemPicker({ mode: 'time', value: 0, onChange }).onValueChange(
    {},
    new Date(2026, 2, 12, 22, 45),
  );
  expect(onChange).toHaveBeenCalledWith(1365);
});
