export { afterClosing } from './afterClosing';
export { Badge, Dot } from './Badge';
export { Button, IconButton } from './Button';
export { Card, Fold, Row, Section } from './Card';
export { Chip } from './Chip';
export { Choice, Segmented, type Option } from './Choice';
export { Dialog, Menu, type MenuEntry } from './Dialog';
export { Field, Labelled, type FieldProps } from './Field';
export { Icon, type Glyph } from './Icon';
export { NameDialog } from './NameDialog';
export { NoticeLayer } from './NoticeLayer';
export {
  ask,
  askFirst,
  hideToast,
  showFailure,
  showToast,
  withdrawToast,
} from './notices';
export { ActionBar, Column, Page, ScrollBody, TopBar } from './Page';
export { Blank, Failed, Note, Progress, Waiting } from './States';
export { Tappable } from './Tappable';
export { Text } from './Text';
export { ToastSpot } from './ToastBar';
export { Checkbox, onSpace, Switch, Tick } from './Toggles';
export { touches } from './touches';
export { finishTyping } from './typing';
export {
  LENGTH_KEYBOARD,
  NUMBER_KEYBOARD,
  parseName,
  parseText,
  useEntry,
  ValueField,
  type Entry,
} from './ValueField';
