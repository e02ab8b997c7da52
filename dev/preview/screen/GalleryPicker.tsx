import './galleryPicker.css';

import { useEffect, useState } from 'react';
import { BackHandler } from 'react-native';

import { DAWNLATCH } from '../../../test/phone/apps';
import type { Phone } from '../../../test/phone/phone';
import { CHARTS } from '../../../test/phone/picturesCharts';
import { pngUri } from '../../../test/phone/picturesPng';
import { usePhone } from '../../../test/support/usePhone';

function Sheet({ pictures, limit }: { pictures: Phone['pictures']; limit: number }) {
  const [chosen, setChosen] = useState<number[]>([]);
  const toggle = (index: number) =>
    setChosen(
      chosen.includes(index) ? chosen.filter((other) => other !== index) : [...chosen, index],
    );

  useEffect(() => {
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      pictures.cancel();
      return true;
    });
    return () => back.remove();
  }, [pictures]);

  return (
    <div className="simulated gallery-picker">
      <section role="dialog" aria-modal aria-label="Gallery">
        <header>
          <div>
            <h2>Gallery</h2>
            <p>Select up to {limit}</p>
          </div>
          <button onClick={pictures.deny}>Deny access</button>
        </header>
        <div className="gallery-grid">
          {CHARTS.map(({ trend, bytes }, index) => (
            <button
              key={index}
              role="checkbox"
              aria-checked={chosen.includes(index)}
              aria-label={`Chart ${index + 1}, ${trend}`}
              disabled={chosen.length >= limit && !chosen.includes(index)}
              onClick={() => toggle(index)}
            >
              <img alt="" src={pngUri(bytes())} />
              <span>{chosen.indexOf(index) + 1 || ''}</span>
            </button>
          ))}
        </div>
        <footer>
          <button autoFocus onClick={pictures.cancel}>
            Cancel
          </button>
          <button disabled={chosen.length === 0} onClick={() => pictures.choose(...chosen)}>
            Add
          </button>
        </footer>
      </section>
    </div>
  );
}

/** The system's photo picker, over the app that asked for it. */
export function GalleryPicker({ phone }: { phone: Phone }) {
  const picker = usePhone(phone, () => (phone.showing(DAWNLATCH) ? phone.pictures.picker() : null));
  return picker && <Sheet pictures={phone.pictures} limit={picker.limit} />;
}
