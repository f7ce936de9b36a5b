// Enum values with the labels that members see.
export const FEEDBACK_TAGS = {
  good_fit: 'Good fit',
  helpful: 'Helpful',
  friendly: 'Friendly',
  not_relevant: 'Not relevant',
  too_salesy: 'Too salesy',
  poor_connection: 'Poor connection',
}

export const REPORT_REASONS = {
  harassment: 'Harassment or abuse',
  spam: 'Spam or a scam',
  inappropriate: 'Inappropriate content',
  fake: 'Fake profile',
  other: 'Something else',
}
