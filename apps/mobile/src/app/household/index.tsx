export { HouseholdScreen as default } from '../../components/household/household-screen';
