import { connectToFirebase } from '@meercart/functions/src/dependencies';

const LOGIN = { email: 'shopper@example.com', password: 'meercart-test' };

if (!process.env.FIREBASE_AUTH_EMULATOR_HOST) {
  throw new Error(
    'The test login is for the emulator. `npm run dev` seeds it.',
  );
}

const { auth } = connectToFirebase();
const { users } = await auth.getUsers([{ email: LOGIN.email }]);
if (users.length === 0) await auth.createUser(LOGIN);

console.log(`Test login: ${LOGIN.email}, password ${LOGIN.password}`);
