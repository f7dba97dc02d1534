import type { ReactElement } from 'react';

import { SessionLoader } from '@/components/sessions/session-loader';
import { SpoiledPartsScreen } from '@/components/sessions/spoiled-parts-screen';

export default function SpoiledPartsRoute(): ReactElement {
  return <SessionLoader>{(props) => <SpoiledPartsScreen {...props} />}</SessionLoader>;
}
