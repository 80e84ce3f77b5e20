// UNBUILT_SCREEN
export function EnterpriseTiles(): null {
  return null;
}
