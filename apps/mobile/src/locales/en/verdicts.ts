export const verdicts = {
  name: {
    certified: 'Certified',
    likely_ok: 'Likely OK',
    concerns: 'Concerns',
    insufficient: 'Insufficient Data',
  },
  insufficientShort: 'Insufficient',
  alert: 'Alert',
  withAlert: '{{verdict}}, with a household alert',
  status: {
    conflict: 'Conflict',
    doubt: 'Doubt',
    certified: 'Certified',
    clear: 'No conflict',
  },
  mascot: {
    lookout: 'The meerkat keeps watch',
    certified: 'The meerkat cheers',
    likely_ok: 'The meerkat waves',
    concerns: 'The meerkat shakes its head',
    insufficient: 'The meerkat wonders',
  },
};
