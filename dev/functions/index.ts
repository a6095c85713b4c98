import { createFunctions } from '@meercart/functions/src/create-functions';
import { connectToFirebase } from '@meercart/functions/src/dependencies';
import { settingsFromEnvironment } from './lookup-settings';

const functions = createFunctions({
  ...connectToFirebase(),
  lookupSettings: settingsFromEnvironment,
  // Every browser test is a new installation at one address.
  dailyVotersPerAddress: Infinity,
});

export const { lookupProduct, syncProfiles, deleteAccount, voteOnRoadmap } =
  functions;
