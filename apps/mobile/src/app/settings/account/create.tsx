import { CredentialsScreen } from '../../../components/account/credentials-screen';

export default function CreateAccountRoute() {
  return <CredentialsScreen purpose="createAccount" />;
}
