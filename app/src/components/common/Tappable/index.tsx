import type { KeyboardEvent, ReactElement } from 'react';
import { Platform } from 'react-native';
import { Springy } from './Springy';
import type { TappableProps } from './types';

/** The base of whatever can be pressed: it has a role, springs, and works by keyboard. */
export function Tappable({ role = 'button', onPress, ...rest }: TappableProps): ReactElement {
  // react-native-web answers Space on buttons only, but switches, radios and tabs need it too.
  function onKeyDown(event: KeyboardEvent): void {
    if (event.key !== ' ' || rest.disabled) return;
    event.preventDefault();
    if (!event.repeat) onPress?.();
  }

  return (
    <Springy
      {...rest}
      {...(Platform.OS === 'web' && role !== 'button' && { onKeyDown })}
      role={role}
      onPress={() => onPress?.()}
    />
  );
}
