/** The paths that `npm run dev` serves beside the bundle. */
export const FAKE_DRIVE_PATH = '/_dev/drive';
export const PDF_PATH = '/_dev/pdf';
