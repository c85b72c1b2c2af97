import { SignInScreen } from "./SignInScreen";
import { SignUpScreen } from "./SignUpScreen";

export const authRoutes = { SignIn: SignInScreen, SignUp: SignUpScreen };
