import { createFunctions } from '@meercart/functions/src/create-functions';
import { connectToFirebase } from '@meercart/functions/src/dependencies';
import { settingsFromEnvironment } from './lookup-settings';

const functions = createFunctions({
  ...connectToFirebase(),
  lookupSettings: settingsFromEnvironment,
});

export const { lookupProduct, syncProfiles, deleteAccount, voteOnRoadmap } =
  functions;
