import { Notation } from '../domain/numbers/Notation';
import { DEVICE_REGION } from './ports/DeviceRegion';
import { recipe } from './token';

export const NOTATION = recipe(
  'Notation',
  services => new Notation(services.get(DEVICE_REGION).locale),
);
