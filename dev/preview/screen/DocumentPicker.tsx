import './galleryPicker.css';

import { useEffect, useRef } from 'react';
import { BackHandler } from 'react-native';

import { DAWNLATCH } from '../../../test/phone/apps';
import type { Phone } from '../../../test/phone/phone';
import { usePhone } from '../../../test/support/usePhone';
import { BROKER_FILES } from '../../sample/brokerFiles';

const DOWNLOAD_STARTS_WITHIN_MS = 60_000;

function download(name: string, bytes: Uint8Array) {
  const href = URL.createObjectURL(new Blob([bytes as BlobPart]));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_STARTS_WITHIN_MS);
}

function Sheet({ phone, wanted }: { phone: Phone; wanted: string }) {
  const { documents } = phone;
  const isSaving = wanted === 'folder';
  const upload = useRef<HTMLInputElement>(null);

  useEffect(() => {
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      documents.cancel();
      return true;
    });
    return () => back.remove();
  }, [documents]);

  async function choose(file?: File) {
    if (file) documents.chooseFile(new Uint8Array(await file.arrayBuffer()), file.name);
  }

  return (
    <div className="simulated gallery-picker">
      <section role="dialog" aria-modal aria-label="Files">
        <header>
          <div>
            <h2>{isSaving ? 'Save to Downloads' : 'Open a file'}</h2>
            <p>
              {isSaving
                ? 'Your browser downloads the file to this computer.'
                : 'Choose a file from this computer. It stays in your browser.'}
            </p>
          </div>
        </header>
        {wanted === 'any' && (
          <div className="sample-files">
            <h3>Or try a made-up sample</h3>
            {BROKER_FILES.map(({ name, about, make }) => (
              <button key={name} onClick={() => documents.chooseFile(make(phone), name)}>
                {name}
                <small>{about}</small>
              </button>
            ))}
          </div>
        )}
        <input
          ref={upload}
          hidden
          type="file"
          accept={wanted === 'zip' ? '.zip' : undefined}
          onChange={({ target }) => choose(target.files?.[0])}
        />
        <footer>
          <button autoFocus onClick={documents.cancel}>
            Cancel
          </button>
          {isSaving ? (
            <button onClick={documents.chooseFolder}>Use this folder</button>
          ) : (
            <button onClick={() => upload.current?.click()}>Choose a file</button>
          )}
        </footer>
      </section>
    </div>
  );
}

/** The system's file picker. The trader's folder is the browser's downloads. */
export function DocumentPicker({ phone }: { phone: Phone }) {
  const { documents } = phone;
  const wanted = usePhone(phone, () => (phone.showing(DAWNLATCH) ? documents.wanted() : null));

  useEffect(() => {
    function downloadSaved() {
      documents.saved.forEach((bytes, name) => download(name, bytes));
      documents.saved.clear();
    }
    phone.events.on('change', downloadSaved);
    return () => phone.events.off('change', downloadSaved);
  }, [phone, documents]);

  return wanted && <Sheet phone={phone} wanted={wanted} />;
}
