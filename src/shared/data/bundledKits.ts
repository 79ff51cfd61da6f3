import concrete from './kits/concrete.json';
import drywall from './kits/drywall.json';
import electrical from './kits/electrical.json';
import flooring from './kits/flooring.json';
import framing from './kits/framing.json';
import general from './kits/general.json';
import hvac from './kits/hvac.json';
import openings from './kits/openings.json';
import paint from './kits/paint.json';
import plumbing from './kits/plumbing.json';
import roofing from './kits/roofing.json';
import type { BundledKit } from './kitSchema';

/** A test runs the schema over these, so the app need not each time it loads them. */
export const BUNDLED_KITS = [
  ...framing,
  ...drywall,
  ...flooring,
  ...paint,
  ...roofing,
  ...concrete,
  ...electrical,
  ...plumbing,
  ...hvac,
  ...openings,
  ...general,
] as readonly BundledKit[];
