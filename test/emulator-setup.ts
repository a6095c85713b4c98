import { adminEnvironment } from '../dev/stack/environment';

Object.assign(process.env, adminEnvironment());
