export const onboarding = {
  progress: 'Setup progress',
  skip: 'Skip',
  ownName: 'Me',
  privacy: 'No account needed. Your answers stay on this phone.',
  steps: {
    needs: {
      question: 'What should we look out\u00a0for?',
      help: 'Pick all that apply.',
    },
    faith: { question: 'Which rules do you keep?', help: 'Pick one or both.' },
    diet: { question: 'Which diet do you follow?', help: 'Pick one.' },
    allergies: {
      question: 'What must you avoid?',
      help: 'Pick all that apply. Allergen alerts are always free.',
    },
    pollen: {
      question: 'Which pollen bothers you?',
      help: 'We’ll point out foods that can cross-react.',
    },
    'first-check': {
      question: 'Ready for your first verdict?',
      help: 'Scan any packaged food, or try our sample.',
    },
    household: {
      question: 'Who do you shop for?',
      help: 'Add each person with their own needs, or tap someone to edit them.',
    },
  },
  sample: 'Try a sample',
  finish: 'Finish',
};
