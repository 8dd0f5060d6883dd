import type { AudioServices } from './audioServices';
import type { DriveServices } from './driveServices';
import type { FilesServices } from './filesServices';
import type { PlanServices } from './planServices';
import type { StorageServices } from './storageServices';

export interface Connectivity {
  isOnline(): Promise<boolean>;
}

/** Everything that touches the device or the network. An entry point supplies it. */
export interface Services extends AudioServices, DriveServices, FilesServices, PlanServices, StorageServices {
  readonly connectivity: Connectivity;
}
