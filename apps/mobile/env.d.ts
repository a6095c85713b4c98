/// <reference types="expo/types" />

// NativeWind ships this module with empty typings.
declare module 'nativewind/preset' {
  import type { Config } from 'tailwindcss';
  const preset: Partial<Config>;
  export default preset;
}
