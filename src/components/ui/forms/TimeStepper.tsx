import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { formatClockTime } from '@/domain/format';
import { toMinuteOfDay } from '@/domain/time';
import { useLocale, usePlayHaptic } from '@/stores/session/SessionContext';
import { AppText } from '../AppText';
import { useControls } from '../controls';
import { IconButton } from '../IconButton';
import { useAnnouncement } from '../useAnnouncement';
import { FieldError } from './FieldError';

const STEP_MIN = 15;
/** The labels of two steppers get the same width, so that both wrap or neither does. */
const LABEL_WIDTH = 64;
/** The label takes the spare width of a shared line. On a line of their own, the controls do. */
const LABEL_FLEX_GROW = 1000;

interface TimeStepperProps {
  label: string;
  /** The minute of the day. */
  value: number;
  onChange: (minuteOfDay: number) => void;
  isAtMinimum?: boolean;
  isAtMaximum?: boolean;
  error?: string;
}

/** A time picker between two buttons that move it by 15 minutes. */
export function TimeStepper(props: TimeStepperProps): ReactElement {
  const { label, value, onChange, isAtMinimum, isAtMaximum, error } = props;
  const { DateTimePicker } = useControls();
  const { fontScale } = useWindowDimensions();
  const playHaptic = usePlayHaptic();
  useAnnouncement(formatClockTime(value, useLocale()));

  function stepTime(minutes: number): void {
    playHaptic('selection');
    onChange(toMinuteOfDay(value + minutes));
  }

  return (
    <View className="gap-1">
      <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
        <AppText
          aria-hidden
          style={{ flexGrow: LABEL_FLEX_GROW, minWidth: LABEL_WIDTH * fontScale }}
        >
          {label}
        </AppText>
        <View className="grow flex-row items-center justify-between gap-1.5">
          <IconButton
            isFilled
            icon={Minus}
            accessibilityLabel={`${label}, ${STEP_MIN} minutes earlier`}
            isDisabled={isAtMinimum}
            onPress={() => stepTime(-STEP_MIN)}
          />
          <View className="min-w-26 items-center">
            <DateTimePicker
              mode="time"
              accessibilityLabel={label}
              value={value}
              onChange={onChange}
            />
          </View>
          <IconButton
            isFilled
            icon={Plus}
            accessibilityLabel={`${label}, ${STEP_MIN} minutes later`}
            isDisabled={isAtMaximum}
            onPress={() => stepTime(STEP_MIN)}
          />
        </View>
      </View>
      <FieldError message={error} />
    </View>
  );
}
