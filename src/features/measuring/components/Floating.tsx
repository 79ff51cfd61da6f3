import type { ViewProps } from 'react-native';
import { Card } from '../../../shared/ui/kit';

/** A card over the plan. It has a shadow because its border alone would pass for a line of the drawing. */
export function Floating(props: Omit<ViewProps, 'style'>) {
  return (
    <Card
      style={{ boxShadow: '0 2px 10px rgba(15, 23, 42, 0.16)' }}
      {...props}
    />
  );
}
