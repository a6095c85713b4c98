import { defineSecret, defineString } from 'firebase-functions/params';
import { createFunctions } from './create-functions';
import { connectToFirebase } from './dependencies';
import { DAILY_VOTERS_PER_ADDRESS } from './modules/roadmap/new-voters';
import { PROVIDER_LIMITS } from './modules/upstream/limits';

const usdaApiKey = defineSecret('USDA_API_KEY');
const contactEmail = defineString('CONTACT_EMAIL', {
  description:
    'Where Open Food Facts can reach you. It is sent with every call to them.',
  input: {
    text: {
      validationRegex: /^[!-~]+@[!-~]+$/,
      validationErrorMessage: 'Enter an email address.',
    },
  },
});

const functions = createFunctions({
  ...connectToFirebase(),
  lookupSecrets: [usdaApiKey],
  lookupSettings: () => ({
    openFoodFacts: {
      url: 'https://world.openfoodfacts.org',
      searchUrl: 'https://search.openfoodfacts.org',
      contactEmail: contactEmail.value(),
    },
    usda: { url: 'https://api.nal.usda.gov', apiKey: usdaApiKey.value() },
    limits: PROVIDER_LIMITS,
  }),
  dailyVotersPerAddress: DAILY_VOTERS_PER_ADDRESS,
});

export const { lookupProduct, syncProfiles, deleteAccount, voteOnRoadmap } =
  functions;
