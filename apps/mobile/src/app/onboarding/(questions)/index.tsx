export { NeedsStep as default } from '../../../components/onboarding/needs-step';
