export { FirstCheckStep as default } from '../../../components/onboarding/first-check-step';
