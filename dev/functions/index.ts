import { createFunctions } from '@meercart/functions/src/create-functions';
import { connectToFirebase } from '@meercart/functions/src/dependencies';

const functions = createFunctions(connectToFirebase());

export const { syncProfiles, deleteAccount, voteOnRoadmap } = functions;
