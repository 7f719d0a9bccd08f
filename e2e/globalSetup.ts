import { servePreview } from '../scripts/servePreview';
import { PORTS } from './preview';

/** Serves the preview for the run, and returns the teardown. */
export default async function startPreviewServer(): Promise<() => Promise<void>> {
  return (await servePreview(PORTS.preview)).close;
}
