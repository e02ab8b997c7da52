import 'setimmediate';
import './base.css';

import { createRoot } from 'react-dom/client';

import mark from '../../assets/mark.svg';
import { Desk } from './desk/Desk';
import { Screen } from './screen/Screen';
import { startPhone } from './startPhone';

// The phone always has a window to itself, so that the app's dialogs and measurements stay inside
// it. A wide page is a desk, which holds this same page in a frame.
const framed = window.frameElement !== null;
const wide = matchMedia('(min-width: 760px)');
if (!framed) wide.addEventListener('change', () => location.reload());

document.querySelector('link[rel=icon]')?.setAttribute('href', mark);

const root = createRoot(document.getElementById('root') as HTMLElement);
if (wide.matches && !framed) root.render(<Desk />);
else {
  startPhone().then(
    (phone) => root.render(<Screen phone={phone} withPanel={!framed} />),
    (error) =>
      root.render(<pre role="alert">{`The preview did not start.\n\n${error.message}`}</pre>),
  );
}
