import { useState } from 'react';

import { LAUNCHER, MESSAGES, METATRADER } from '../../../test/phone/apps';
import { Panel } from '../desk/Panel';
import { Glyph } from '../Glyph';
import type { PreviewPhone } from '../startPhone';

interface Props {
  phone: PreviewPhone;
  onDark: boolean;
  /** There is no desk beside the phone, so the panel folds out from here. */
  withPanel: boolean;
}

export function NavigationBar({ phone, onDark, withPanel }: Props) {
  const [unfolded, setUnfolded] = useState(false);
  const [top = LAUNCHER, bottom] = phone.windows().map(({ packageId }) => packageId);
  const toggleSplit = () =>
    bottom ? phone.launch(top) : phone.splitScreen(top, top === MESSAGES ? METATRADER : MESSAGES);

  // The names avoid "Back" and "Home", which are the app's own controls.
  return (
    <>
      <nav className="simulated bar navigation-bar" aria-label="System" data-on-dark={onDark}>
        <button title="Previous screen" onClick={phone.pressBack}>
          <Glyph name="chevron-left" size={22} />
        </button>
        <button title="Launcher" onClick={phone.goHome}>
          <Glyph name="circle-outline" size={16} />
        </button>
        <button
          title="Split screen"
          aria-pressed={bottom !== undefined}
          disabled={top === LAUNCHER}
          onClick={toggleSplit}
        >
          <Glyph name="view-agenda-outline" size={16} />
        </button>
        {withPanel && (
          <button title="Simulator controls" popoverTarget="folding-panel">
            <Glyph name="tune-variant" size={16} />
          </button>
        )}
      </nav>
      <div
        id="folding-panel"
        popover="auto"
        onToggle={(event) => setUnfolded(event.newState === 'open')}
      >
        {unfolded && <Panel phone={phone} />}
      </div>
    </>
  );
}
