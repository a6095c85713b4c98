export { ExperimentalScreen as default } from '../../components/settings/experimental-screen';
