export const authRoutes: FeatureRoutes = {
  SignIn: {
    path: 'sign-in',
    getComponent: () => require('./SignInScreen').SignInScreen,
    options: {animation: 'slide_from_bottom'},
  },
};
