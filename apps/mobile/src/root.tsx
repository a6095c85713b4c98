import './global.css';
import { ExpoRoot } from 'expo-router';
import { ServicesContext, type Services } from './services/services';

const routes = require.context('./app', true, /\.tsx$/);

/** The whole app, over the services that an entry point hands in. */
export function Root({ services }: { services: Services }) {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={routes} />
    </ServicesContext>
  );
}
