/** A browser keeps no copy of a picked photo. */
export function removePickedPhotos(): void {}
