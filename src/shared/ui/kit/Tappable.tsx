import { Pressable, type PressableProps } from 'react-native';
import { finishTyping } from './typing';

export interface TappableProps extends Omit<PressableProps, 'onPress'> {
  onPress(): void;
}

/** The base of every control: it has a role, shows the press, and first commits any field in mid-typing. */
export function Tappable({
  onPress,
  className = '',
  disabled,
  ...rest
}: TappableProps) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      className={`active:opacity-60 ${disabled ? 'opacity-40' : 'web:hover:brightness-95'} ${className}`}
      onPress={() => {
        finishTyping();
        onPress();
      }}
      {...rest}
    />
  );
}
