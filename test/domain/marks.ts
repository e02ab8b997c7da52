import { regionOf } from '../phone/region';

export const POINT = regionOf('en-US', 'UTC');
export const COMMA = regionOf('de-DE', 'UTC');
