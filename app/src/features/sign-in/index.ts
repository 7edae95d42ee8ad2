export { ChooseClientScreen } from './choose-client-screen';
export { SignInScreen } from './sign-in-screen';
