import { createContext, useContext, type ComponentType } from 'react';
import type { RefreshControlProps } from 'react-native';
import type { DateKey } from '@/domain/time';

export interface DatePickerProps {
  mode: 'date';
  accessibilityLabel: string;
  value: DateKey;
  minimumDate: DateKey;
  maximumDate: DateKey;
  onChange: (date: DateKey) => void;
}

export interface TimePickerProps {
  mode: 'time';
  accessibilityLabel: string;
  /** The minute of the day. */
  value: number;
  onChange: (minuteOfDay: number) => void;
}

export type DateTimePickerProps = DatePickerProps | TimePickerProps;

/** The native controls, which each entry point hands in. */
export interface Controls {
  DateTimePicker: ComponentType<DateTimePickerProps>;
  RefreshControl: ComponentType<RefreshControlProps>;
}

export const ControlsContext = createContext<Controls | null>(null);

export function useControls(): Controls {
  const controls = useContext(ControlsContext);
  if (!controls) throw new Error('useControls requires a ControlsContext provider');
  return controls;
}
