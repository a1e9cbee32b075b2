import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import type { TouchableProps } from './Touchable';

/**
 * A pressable for controls that come in numbers, such as rows, chips and icons. It dims without
 * animation: each `Touchable` creates four animated values, which tripled the time to open a list.
 */
export function PlainPressable(props: TouchableProps): ReactElement {
  const { role = 'button', isDisabled, className = '', ...pressableProps } = props;
  return (
    <Pressable
      role={role}
      disabled={isDisabled}
      className={`${className} active:opacity-70`}
      {...pressableProps}
    />
  );
}
