export { HouseholdStep as default } from '../../components/onboarding/household-step';
