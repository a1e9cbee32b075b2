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

test('passes a date and its limits as UTC midnights', () => {
  expect(openSystemPicker(DATE_PROPS)).toMatchObject({
    timeZoneName: 'UTC',
    value: new Date('2026-03-10T00:00Z'),
    minimumDate: new Date('2026-03-01T00:00Z'),
    maximumDate: new Date('2026-03-20T00:00Z'),
  });
});

test.each(['00:00', '23:30'])('reports a date picked at %s UTC as its UTC date', (time) => {
  const onChange = jest.fn();
  openSystemPicker({ ...DATE_PROPS, onChange }).onValueChange({}, new Date(`2026-03-12T${time}Z`));
  expect(onChange).toHaveBeenCalledWith('2026-03-12');
});

test('passes a time in UTC', () => {
  expect(openSystemPicker({ mode: 'time', value: 1380 })).toMatchObject({
    timeZoneName: 'UTC',
    value: new Date('2001-01-01T23:00Z'),
  });
});

test('reports a picked time as its whole UTC minute of the day', () => {
  const onChange = jest.fn();
  const picker = openSystemPicker({ mode: 'time', value: 0, onChange });
  picker.onValueChange({}, new Date('2001-01-01T22:45:30Z'));
  expect(onChange).toHaveBeenCalledWith(1365);
});
