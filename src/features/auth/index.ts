export { SignOutItem } from './components/SignOutItem';
export { createCurrentPasswordSchema, createNewPasswordSchema } from './schemas';
export { ResetPasswordScreen } from './screens/ResetPasswordScreen';
export { SignInScreen } from './screens/SignInScreen';
export { SignUpScreen } from './screens/SignUpScreen';
