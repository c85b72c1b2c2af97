export const auth = {
  tagline: "From first visit to final invoice.",
  signIn: "Sign in",
  signUp: "Create company",
  createCompany: "Create a company",
  companyName: "Company name",
  yourName: "Your name",
  password: "Password",
  passwordHint: "At least {{limit}} characters",
  sessionExpired: "Please sign in again. Your unsent work is still on this phone.",
};
