import {
  use,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  type PropsWithChildren,
  type Ref,
} from 'react';
import { Platform, TextInput, View, type TextInputProps } from 'react-native';
import { usePalette } from '../theme';
import { Icon, type Glyph } from './Icon';
import { Text, typeface } from './Text';
import { UnsavedTextContext } from './typing';

export interface LabelProps {
  /** Also the control's accessible name. */
  label: string;
  /** For a control whose row or column already says what it is. */
  hideLabel?: boolean;
  problem?: string | null;
  hint?: string | null;
  className?: string;
}

export function Labelled({
  label,
  hideLabel,
  problem,
  hint,
  className = '',
  children,
}: PropsWithChildren<LabelProps>) {
  return (
    <View className={`gap-1 ${className}`}>
      {!hideLabel && <Text weight="medium">{label}</Text>}
      {children}
      {problem || hint ? (
        <Text
          variant="caption"
          tone={problem ? 'danger' : 'soft'}
          role={problem ? 'alert' : undefined}
        >
          {problem || hint}
        </Text>
      ) : null}
    </View>
  );
}

export interface FieldProps extends LabelProps, TextInputProps {
  icon?: Glyph;
  prefix?: string;
  suffix?: string;
  alignRight?: boolean;
  /** Shorter than a thumb needs, for table cells under a mouse. */
  dense?: boolean;
  ref?: Ref<TextInput>;
}

export function Field({
  label,
  hideLabel,
  problem,
  hint,
  className,
  icon,
  prefix,
  suffix,
  alignRight,
  dense,
  onFocus,
  onBlur,
  onChangeText,
  autoFocus,
  selectTextOnFocus,
  ref,
  ...input
}: FieldProps) {
  const box = useRef<TextInput & { select?(): void }>(null);
  useImperativeHandle(ref, () => box.current!, []);
  // On desktop a menu that closes as this field's dialog opens hands the focus back to its own button.
  useEffect(() => {
    if (autoFocus && Platform.OS === 'web') {
      box.current?.focus();
    }
  }, [autoFocus]);
  const [hasFocus, setFocus] = useState(false);
  const palette = usePalette();
  const noteUnsaved = use(UnsavedTextContext);
  const border = problem
    ? 'border-danger'
    : hasFocus
      ? 'border-primary'
      : 'border-field-line';
  return (
    <Labelled {...{ label, hideLabel, problem, hint, className }}>
      <View
        className={`flex-row items-center gap-1.5 border bg-card ${dense ? 'rounded-lg px-2' : 'rounded-xl px-3'} ${border}`}
      >
        {icon && <Icon glyph={icon} tone="soft" size={18} />}
        {prefix ? <Text tone="soft">{prefix}</Text> : null}
        <TextInput
          ref={box}
          autoFocus={autoFocus && Platform.OS !== 'web'}
          aria-label={label}
          // react-native-web selects in a timer, which can come after a quick first key: 96 became 6.
          selectTextOnFocus={selectTextOnFocus && Platform.OS !== 'web'}
          placeholderTextColor={palette.soft}
          maxFontSizeMultiplier={2}
          disableFullscreenUI
          textAlignVertical={input.multiline ? 'top' : 'center'}
          // On iOS a line height pushes a single line off centre.
          className={`w-0 flex-1 px-0 text-[16px] text-ink web:leading-6 ${input.multiline ? 'min-h-24 py-2.5' : dense ? 'min-h-9 py-0' : 'min-h-11 py-0'} ${alignRight ? 'text-right' : ''}`}
          style={alignRight ? typeface.figures : typeface.words}
          onFocus={event => {
            setFocus(true);
            if (selectTextOnFocus) {
              box.current?.select?.();
            }
            onFocus?.(event);
          }}
          onBlur={event => {
            setFocus(false);
            onBlur?.(event);
          }}
          onChangeText={text => {
            noteUnsaved?.();
            onChangeText?.(text);
          }}
          {...input}
        />
        {suffix ? <Text tone="soft">{suffix}</Text> : null}
      </View>
    </Labelled>
  );
}
