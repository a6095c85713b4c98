/** Keeps label photos on the device. */
export interface MediaStore {
  /** Copies a picked photo, and returns a URI that stays good across restarts and updates. */
  save(uri: string): Promise<string>;
  /** Turns a saved URI into one that an image can show now, or null if the photo is gone. */
  resolve(uri: string): Promise<string | null>;
  remove(uri: string): Promise<void>;
  removeAll(): Promise<void>;
}
