import type { Services } from '@/src/types/services';

import { createDriveStore } from './driveStore';
import { createEditorStore } from './editor/editorStore';
import { createEntitlementStore } from './entitlementStore';
import { createExportStore } from './exportStore';
import { createImportStore } from './importStore';
import { createPlaybackStore } from './playbackStore';
import { createSettingsStore } from './settingsStore';
import { createStorageStores } from './storageStores';

export type Stores = ReturnType<typeof createStores>;

export function createStores(services: Services) {
  const settings = createSettingsStore({ services });
  const entitlement = createEntitlementStore({ services, settings });
  const playback = createPlaybackStore({ services });
  const { library, saving, history } = createStorageStores({ services, settings });
  const dependencies = { services, settings, entitlement, playback, library, saving, history };
  const editor = createEditorStore(dependencies);
  const exporting = createExportStore(dependencies);
  const importing = createImportStore(dependencies);
  const driveDependencies = { ...dependencies, importing };
  const drive = createDriveStore(driveDependencies);
  return { settings, entitlement, playback, library, saving, history, editor, exporting, importing, drive };
}
