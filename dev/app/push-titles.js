export const PUSH_TITLES = {
  match: 'You were matched',
  watch_alert: 'Someone is here and ready to talk',
  request: 'New connection request',
  accepted: 'Your request was accepted',
  message: 'New message',
  event_reminder: 'An event starts soon',
  join_request: 'Someone asked to join your chapter',
}
