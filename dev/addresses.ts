export const PROJECT_ID = 'demo-meercart';
export const LOOPBACK = '127.0.0.1';

export const PORTS = {
  auth: 9099,
  firestore: 8080,
  functions: 5001,
  foodDatabases: 4010,
  app: 8081,
};

export function functionsUrl(host = LOOPBACK): string {
  return `http://${host}:${PORTS.functions}/${PROJECT_ID}/us-central1`;
}

export function authUrl(host = LOOPBACK): string {
  return `http://${host}:${PORTS.auth}`;
}
