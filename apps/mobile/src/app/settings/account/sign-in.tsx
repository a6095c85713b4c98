import { CredentialsScreen } from '../../../components/account/credentials-screen';

export default function SignInRoute() {
  return <CredentialsScreen purpose="signIn" />;
}
