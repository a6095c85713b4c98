export const devHost = window.location.hostname;
