export const contestRoutes: FeatureRoutes = {
  Contest: {
    path: 'contest',
    getComponent: () => require('./ContestScreen').ContestScreen,
  },
  ContestQuiz: {
    path: 'contest/quiz',
    getComponent: () => require('./ContestQuizScreen').ContestQuizScreen,
  },
};
