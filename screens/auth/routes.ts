import { ForgotPasswordScreen } from "./ForgotPasswordScreen";
import { JoinScreen } from "./JoinScreen";
import { ResetPasswordScreen } from "./ResetPasswordScreen";
import { SignInScreen } from "./SignInScreen";
import { SignUpScreen } from "./SignUpScreen";

export const authRoutes = {
  SignIn: SignInScreen,
  SignUp: SignUpScreen,
  Join: JoinScreen,
  ForgotPassword: ForgotPasswordScreen,
  ResetPassword: ResetPasswordScreen,
};
