export function AudioExportHost() {
  return null;
}
