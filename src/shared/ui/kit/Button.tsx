import { ActivityIndicator } from 'react-native';
import { usePalette } from '../theme';
import { Icon, type Glyph } from './Icon';
import { Tappable, type TappableProps } from './Tappable';
import { Text } from './Text';

const LOOKS = {
  primary: ['bg-primary', 'on-primary'],
  outline: ['border border-line bg-card', 'ink'],
  plain: ['', 'primary'],
  danger: ['bg-danger', 'on-primary'],
  'danger-outline': ['border border-line bg-card', 'danger'],
} as const;

interface ButtonProps extends TappableProps {
  label: string;
  look?: keyof typeof LOOKS;
  icon?: Glyph;
  busy?: boolean;
}

export function Button({
  label,
  look = 'outline',
  icon,
  busy,
  disabled,
  className = '',
  ...rest
}: ButtonProps) {
  const [box, tone] = LOOKS[look];
  const palette = usePalette();
  return (
    <Tappable
      aria-label={label}
      disabled={disabled || busy}
      className={`min-h-11 flex-row items-center justify-center gap-2 rounded-xl px-4 py-2 ${box} ${className}`}
      {...rest}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={palette[tone]} />
      ) : (
        icon && <Icon glyph={icon} tone={tone} />
      )}
      <Text variant="row" tone={tone} className="shrink text-center">
        {label}
      </Text>
    </Tappable>
  );
}

interface IconButtonProps extends TappableProps {
  label: string;
  icon: Glyph;
  tone?: 'ink' | 'soft' | 'primary' | 'danger' | 'page';
}

export function IconButton({
  label,
  icon,
  tone,
  className = '',
  ...rest
}: IconButtonProps) {
  return (
    <Tappable
      aria-label={label}
      className={`h-11 w-11 items-center justify-center rounded-xl ${className}`}
      {...rest}
    >
      <Icon glyph={icon} tone={tone} size={22} />
    </Tappable>
  );
}
