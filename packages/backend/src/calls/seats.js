/** The two sides of a call, each as `{callId, userId, partnerId}`. */
export function getSeats(call) {
  return [
    { callId: call.id, userId: call.userA, partnerId: call.userB },
    { callId: call.id, userId: call.userB, partnerId: call.userA },
  ]
}
