import { createAccountServices } from './account';
import { createAlertServices } from './alerts';
import { createBackend } from './backend';
import { saveCalendarFile } from './calendarFile';
import { createContentApi } from './contentApi';
import { createDetailsApi } from './detailsApi';
import { createDocumentServices } from './documents';
import { fileStorage } from './fileStorage';
import { whenDrawn } from './frames';
import { createGainsApi } from './gainsApi';
import { createLocks } from './locks';
import { rowStorage } from './rowStorage';

/** Everything outside the app. Thunks and listeners get it as their extra argument. */
export function createServices(backend = createBackend()) {
  return {
    now: () => Date.now(),
    whenDrawn,
    rows: rowStorage,
    files: fileStorage,
    exclusively: createLocks(),
    saveCalendarFile,
    onOutage: backend.onOutage,
    contentApi: createContentApi(backend),
    detailsApi: createDetailsApi(backend),
    gainsApi: createGainsApi(backend),
    ...createAccountServices(backend),
    ...createAlertServices(),
    ...createDocumentServices(),
  };
}
