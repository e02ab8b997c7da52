import type { InstalledApp } from '@/domain/blocker';

import { drawIcon } from '../../../test/phone/appIcons';

const PLAIN = drawIcon('page', '#7B8794');

export const AppIcon = ({ app, size }: { app: InstalledApp; size: number }) => (
  <img src={app.iconUri ?? PLAIN} alt="" width={size} height={size} />
);
