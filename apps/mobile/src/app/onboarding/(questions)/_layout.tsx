export { QuestionsLayout as default } from '../../../components/onboarding/questions-layout';
