import { createFunctions } from './create-functions';
import { connectToFirebase } from './dependencies';

const functions = createFunctions(connectToFirebase());

export const { syncProfiles, deleteAccount, voteOnRoadmap } = functions;
