import { hemisphereOfRegion } from '../domain/calendar';
import { createJournal } from '../store/journal';
import { clearTemporaryFiles } from './traces';

/** Opens the journal, and returns the `app` that every service takes first. */
export function launch({ device, repository, region }) {
  const journal = createJournal({ repository, device, hemisphere: hemisphereOfRegion(region) });
  const app = { device, journal };
  return { ...app, launched: journal.opened.then(() => clearTemporaryFiles(app)) };
}
