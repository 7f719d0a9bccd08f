import type { ExternalFile } from '../../src/shared/services/files';
import { FakePhone } from '../fakes/FakePhone';
import { FakeStorage } from '../fakes/FakeStorage';
import { PreviewMap } from './map/PreviewMap';

const STORAGE_KEY = 'trigpoint';

function pickBrowserFile(phone: FakePhone): Promise<ExternalFile | null> {
  const input = Object.assign(document.createElement('input'), { type: 'file' });
  return new Promise(resolve => {
    input.oncancel = () => resolve(null);
    input.onchange = async () => {
      const file = input.files?.[0];
      resolve(
        file
          ? phone.files.addExternalFile(file.name, new Uint8Array(await file.arrayBuffer()))
          : null,
      );
    };
    input.click();
  });
}

/** A fake phone whose map, file picker and dialogs use the browser. */
export function createPreviewPhone(): FakePhone {
  const phone = new FakePhone();
  phone.MapView = PreviewMap;
  phone.files.pickFile = () => pickBrowserFile(phone);
  // eslint-disable-next-line no-alert
  phone.dialogs.confirm = async ({ title, message }) => window.confirm(`${title}\n\n${message}`);
  return phone;
}

/** Keeps the phone's storage in the browser, so that a reload behaves like a relaunch. */
export function restoreInstallation(phone: FakePhone): void {
  const values = new Map<string, string>(JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '[]'));
  phone.storage = new FakeStorage(values, () =>
    localStorage.setItem(STORAGE_KEY, JSON.stringify([...values])),
  );
  phone.permissions.setAll(values.size === 0 ? 'requestable' : 'granted');
}
