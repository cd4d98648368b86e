export const operations = {
  report: {
    open: 'Report a problem',
    intro: 'Only our support team reads this. The other person does not see what you write.',
    emergency: 'In danger now? Call {{number}}',
    reason: 'What went wrong?',
    note: 'Tell us what happened',
    noteHint: 'Say when and where. We can already see your chat and the payment.',
    send: 'Send report',
    sent: 'We have your report',
    status: { open: 'Under review', resolved: 'Closed' },
    next: {
      open: 'We will notify you as soon as we have decided.',
      resolved: 'We have finished looking into this. Any refund is in your wallet.',
    },
    answer: 'Our answer',
    again: 'Report something else',
  },
  reasons: {
    no_show: 'They did not show up, or left without me',
    unsafe_driving: 'Unsafe driving or an unsafe car',
    harassment: 'Harassment or abuse',
    not_as_described: 'Not the person or car described',
    payment: 'A problem with the payment',
    other: 'Something else',
  },
  notices: {
    report_resolved: 'We have finished looking into your report.',
    refund_granted: 'We refunded {{amount, money}} to your wallet after a review.',
    refund_charged: 'After a review, {{amount, money}} was refunded from your wallet.',
    account_suspended:
      'Your account is suspended. What you had coming up was cancelled and refunded.',
    account_restored: 'Your account is active again. Welcome back.',
  },
} as const;
