// Loaded on first use, so that the app starts without running any of Firebase.
export { initializeApp } from 'firebase/app';
export * from 'firebase/auth';
export { persistence } from './persistence';
