/** A phone has no way back that the navigator does not see. */
export function useBrowserBack(_isHeld: boolean, _onPress: () => void): void {}
