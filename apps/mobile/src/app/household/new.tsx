export { NewMemberScreen as default } from '../../components/household/member-screen';
