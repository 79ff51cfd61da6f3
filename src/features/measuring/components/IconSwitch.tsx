import { IconButton, onSpace, type Glyph } from '../../../shared/ui/kit';

interface Props {
  label: string;
  icon: Glyph;
  tone: 'soft' | 'primary';
  isOn: boolean;
  className?: string;
  onFlip(): void;
}

export function IconSwitch({ isOn, onFlip, ...button }: Props) {
  return (
    <IconButton
      role="switch"
      aria-checked={isOn}
      onPress={onFlip}
      {...onSpace(onFlip)}
      {...button}
    />
  );
}
